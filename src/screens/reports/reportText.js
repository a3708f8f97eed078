import {formatCount, formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

/** Reports show "0h" where a single duration would show "0m". */
export const formatHours = seconds =>
  seconds === 0 ? '0h' : formatDuration(seconds);

/** Formats seconds without rounding, as "7h 30m 12s", so that pay can be checked against it. */
export const formatExactHours = seconds => {
  const remainder = seconds % 60;
  const minutesText = formatHours(seconds - remainder);
  return remainder === 0 ? minutesText : `${minutesText} ${remainder}s`;
};

export const formatHoursChange = seconds =>
  `${seconds > 0 ? '+' : ''}${formatHours(seconds)}`;

export const formatEntryCount = count => formatCount(count, 'entry', 'entries');

/** Describes the time in `totals` that is unapproved or running; empty if there is none. */
export const describePendingTime = totals =>
  joinDetails(
    totals.unapprovedEntryCount > 0 &&
      `${formatHours(totals.unapprovedSeconds)} unapproved`,
    totals.runningEntryCount > 0 &&
      `${formatCount(totals.runningEntryCount, 'timer')} running (${formatHours(
        totals.runningSeconds,
      )})`,
  );

/** Says which rules made part of a ReportDay overtime. */
export const describeOvertime = day =>
  joinDetails(
    day.dailyOvertimeSeconds > 0 &&
      `${formatHours(day.dailyOvertimeSeconds)} over the daily ${formatHours(
        day.dailyThresholdSeconds,
      )}`,
    day.weeklyOvertimeSeconds > 0 &&
      `${formatHours(day.weeklyOvertimeSeconds)} over the weekly ${formatHours(
        day.weeklyThresholdSeconds,
      )}`,
  );

export const describeLateChange = ({lateSeconds}) => {
  if (lateSeconds > 0) {
    return `${formatHours(
      lateSeconds,
    )} arrived after closing and is not paid yet`;
  }
  return lateSeconds < 0
    ? `${formatHours(-lateSeconds)} of paid time was removed after closing`
    : 'Time changed after closing';
};
