import {predictPayPeriod} from '~domain/reportDates';
import {findRecord, paginateRecords} from '../jest/fakeRoutes';

export const buildTotals = fields => ({
  assignedSeconds: 0,
  workedSeconds: 0,
  regularSeconds: 0,
  overtimeSeconds: 0,
  unapprovedSeconds: 0,
  runningSeconds: 0,
  lateSeconds: 0,
  unapprovedEntryCount: 0,
  flaggedEntryCount: 0,
  runningEntryCount: 0,
  hasLateChanges: false,
  ...fields,
});

// The fake computes nothing: every range gives these responses.
export const createData = () => ({
  report: {currency: 'USD', totals: buildTotals(), employees: []},
  overtimeReport: {employees: []},
  projectReport: {projects: [], activities: []},
  employeeReport: {currency: 'USD', days: [], timeOff: []},
  closeCheck: {
    payable: '0.00',
    payments: [],
    unready: [],
    withoutRate: [],
    missingDays: [],
    timeOff: [],
  },
  // Each has the `from` date of its period.
  closings: [],
});

const getPayPeriod = (db, date) => {
  const period = predictPayPeriod(date, db.company);
  const closings = db.closings.filter(({from}) => from === period.from);
  const storedStatus = closings.at(-1)?.reopenedAt ? 'reopened' : 'closed';
  return {
    ...period,
    status: closings.length > 0 ? storedStatus : 'open',
    currency: db.report.currency,
    closings,
  };
};

const getCsv = () => 'Employee\r\n';

export const routes = {
  'GET /reports': ({db, query}) => ({...db.report, ...query}),
  'GET /reports/overtime': ({db}) => db.overtimeReport,
  'GET /reports/projects': ({db}) => db.projectReport,
  'GET /reports/employees/:id': ({db, params}) => ({
    ...db.employeeReport,
    summary:
      db.report.employees.find(row => row.employeeId === params.id) ??
      buildTotals({
        employeeId: params.id,
        name: findRecord(db.employees, params.id).name,
      }),
  }),
  'GET /time-entries': ({db, query}) =>
    paginateRecords(
      db.timeEntries.filter(
        entry =>
          entry.employeeId === query.employeeId &&
          Boolean(entry.deletedAt) === Boolean(query.deleted),
      ),
      query,
    ),
  'GET /reports/export': getCsv,
  'GET /reports/entries/export': getCsv,

  'GET /pay-periods/containing': ({db, query}) => getPayPeriod(db, query.date),
  'GET /pay-periods/close-check': ({db, query}) => {
    const {from, to, currency} = getPayPeriod(db, query.date);
    return {...db.closeCheck, from, to, currency, totals: db.report.totals};
  },
  'POST /pay-period-closings': ({db, me, body: {id, from}}) => {
    db.closings.push({
      id,
      from,
      number: getPayPeriod(db, from).closings.length + 1,
      closedAt: new Date().toISOString(),
      closedByName: me.name,
      payable: db.closeCheck.payable,
    });
    return getPayPeriod(db, from);
  },
  'POST /pay-period-closings/:id/reopen': ({db, me, params, body}) => {
    const closing = Object.assign(findRecord(db.closings, params.id), {
      reopenedAt: new Date().toISOString(),
      reopenedByName: me.name,
      reopenReason: body.reason,
    });
    return getPayPeriod(db, closing.from);
  },
  'GET /pay-period-closings/:id/export': getCsv,
};
