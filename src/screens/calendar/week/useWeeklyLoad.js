import {SECONDS_PER_HOUR} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import {formatDuration} from '~utils/numberFormat';
import {formatDecimalHours} from '~utils/scheduleFormat';

/** Describes a row's load against the weekly overtime threshold. */
const useWeeklyLoad = ({loadSeconds, overtimeSeconds}) => {
  const thresholdSeconds = useCompany().overtimeWeeklyHours * SECONDS_PER_HOUR;
  return {
    fraction: loadSeconds / thresholdSeconds,
    text: `${formatDecimalHours(loadSeconds)}h of ${formatDecimalHours(
      thresholdSeconds,
    )}h`,
    overtimeText:
      overtimeSeconds > 0 && `${formatDuration(overtimeSeconds)} overtime`,
  };
};

export default useWeeklyLoad;
