import useCompany from '~hooks/useCompany';
import {formatDuration} from '~utils/numberFormat';

/** Describes a row's load against the weekly overtime threshold. */
const useWeeklyLoad = ({loadSeconds, overtimeSeconds}) => {
  const thresholdSeconds = useCompany().overtimeWeeklyHours * 3600;
  return {
    fraction: loadSeconds / thresholdSeconds,
    text: `${
      loadSeconds ? formatDuration(loadSeconds) : '0h'
    } of ${formatDuration(thresholdSeconds)}`,
    overtimeText:
      overtimeSeconds > 0 && `${formatDuration(overtimeSeconds)} overtime`,
  };
};

export default useWeeklyLoad;
