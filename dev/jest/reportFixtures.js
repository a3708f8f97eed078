import {buildTotals} from '../fakeServer/reports';

export const HOUR = 3600;

/** The pay period before the one that the test clock is in. */
export const LAST_PERIOD = {from: '2026-12-28', to: '2027-01-10'};

export const PAY = {
  regularPay: '960.00',
  overtimePay: '360.00',
  totalPay: '1320.00',
};

/** Returns a ReportRow of 32 regular and 8 overtime hours, without pay. */
export const buildReportRow = fields =>
  buildTotals({
    employeeId: 'field',
    name: 'Felix Grant',
    active: true,
    assignedSeconds: 36 * HOUR,
    workedSeconds: 40 * HOUR,
    regularSeconds: 32 * HOUR,
    overtimeSeconds: 8 * HOUR,
    ...fields,
  });

export const buildReportDay = fields => ({
  date: '2027-01-04',
  assignedSeconds: 0,
  workedSeconds: 10 * HOUR,
  regularSeconds: 8 * HOUR,
  dailyOvertimeSeconds: 2 * HOUR,
  weeklyOvertimeSeconds: 0,
  lateSeconds: 0,
  dailyThresholdSeconds: 8 * HOUR,
  weeklyThresholdSeconds: 40 * HOUR,
  isClosed: false,
  ...fields,
});

export const buildClosing = fields => ({
  id: 'closing-1',
  from: LAST_PERIOD.from,
  number: 1,
  closedAt: '2027-01-11T15:00:00Z',
  closedByName: 'Alice Moreno',
  payable: PAY.totalPay,
  ...fields,
});

/** Makes `row` the report's only employee, and so its totals. */
export const setReportRow = (db, row) =>
  Object.assign(db.report, {employees: [row], totals: row});
