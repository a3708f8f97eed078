import useCompany from '~hooks/useCompany';
import {formatDuration} from '~utils/numberFormat';
import {formatHours} from '~utils/scheduleFormat';

/** Describes a row's load against the weekly overtime threshold. */
const useWeeklyLoad = ({loadSeconds, overtimeSeconds}) => {
  const thresholdSeconds = useCompany().overtimeWeeklyHours * 3600;
  return {
    fraction: loadSeconds / thresholdSeconds,
    text: `${formatHours(loadSeconds)}h of ${formatHours(thresholdSeconds)}h`,
    overtimeText:
      overtimeSeconds > 0 && `${formatDuration(overtimeSeconds)} overtime`,
  };
};

export default useWeeklyLoad;
