import {estimateAvailability} from '~domain/assignments';
import {getLocalDate} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useIsOffline from '~hooks/useIsOffline';
import useToday from '~hooks/useToday';
import {isConnectionError} from '~services/apiError';
import {useGetAvailabilityQuery} from '~services/scheduleService';
import useCalendarWeek from './useCalendarWeek';

/**
 * Returns the query of each employee's availability for `request.windows`.
 * `data` stays while other windows load; `isCurrent` is false until they have.
 */
const useAvailability = request => {
  const {timeZone} = useCompany();
  const {data, currentData, error, refetch} = useGetAvailabilityQuery(request);
  const isOffline =
    useIsOffline() || (Boolean(error) && isConnectionError(error));

  const firstDate = getLocalDate(request.windows[0].start, timeZone);
  const week = useCalendarWeek(firstDate, {skip: !isOffline});
  // A week that was never loaded still needs the list of employees.
  const currentWeek = useCalendarWeek(useToday(), {skip: !isOffline});
  const calendar = week.data ?? currentWeek.data;

  if (isOffline && calendar) {
    return {
      data: estimateAvailability(calendar, request, timeZone),
      isCurrent: true,
    };
  }
  return {data: data?.items, isCurrent: Boolean(currentData), error, refetch};
};

export default useAvailability;
