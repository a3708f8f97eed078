import {SECONDS_PER_HOUR} from '~domain/localDate';
import {formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

/** Reports show "0h" where a single duration would show "0m". */
export const formatHours = seconds =>
  seconds === 0 ? '0h' : formatDuration(seconds);

/** Drops the minutes from 100 hours up, so that a company's totals fit side by side. */
export const formatTotalHours = seconds => {
  const hours = seconds / SECONDS_PER_HOUR;
  return formatHours(
    hours < 100 ? seconds : Math.round(hours) * SECONDS_PER_HOUR,
  );
};

/** Formats seconds without rounding, as "7h 30m 12s", so that pay can be checked against it. */
export const formatExactHours = seconds => {
  const remainder = seconds % 60;
  const minutesText = formatHours(seconds - remainder);
  return remainder === 0 ? minutesText : `${minutesText} ${remainder}s`;
};

export const formatHoursChange = seconds =>
  `${seconds > 0 ? '+' : ''}${formatHours(seconds)}`;

/** Describes the time in `totals` that is unapproved or running; empty if there is none. */
export const describePendingTime = totals =>
  joinDetails(
    totals.unapprovedEntryCount > 0 &&
      `${formatHours(totals.unapprovedSeconds)} unapproved`,
    totals.runningEntryCount > 0 &&
      `${formatHours(totals.runningSeconds)} running`,
  );

/** describePendingTime for one employee, with the number of their flagged entries. */
export const describeEmployeeStatus = row =>
  joinDetails(
    row.flaggedEntryCount > 0 && `${row.flaggedEntryCount} flagged`,
    describePendingTime(row),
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
