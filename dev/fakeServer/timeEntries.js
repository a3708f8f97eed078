import {addDays, getToday, getWeekStart, toInstant} from '~domain/localDate';
import {applyTimerEvents, resolveTimer} from '~domain/timers';
import {applyTimers} from '~domain/timesheet';
import {findRecord, insertRecord, updateRecord} from '../jest/fakeRoutes';

/** Returns an entry of `field`, by default 06:00 to 07:00 on the fake clock's first day. */
export const buildTimeEntry = fields => ({
  id: 'entry',
  employeeId: 'field',
  employeeName: 'Felix Grant',
  workOrderId: 'work-order-of-job',
  workOrderTitle: 'Fit wall units',
  projectName: 'Alder Street kitchen',
  start: '2027-01-11T14:00:00Z',
  end: '2027-01-11T15:00:00Z',
  source: 'timer',
  status: 'submitted',
  flags: [],
  note: '',
  editReason: '',
  isLocked: false,
  version: 1,
  ...fields,
});

export const createData = () => ({
  timeEntries: [],
  timeEntryChanges: [],
  timerEvents: [],
  assignedDays: [],
});

const findTitle = (db, workOrderId) =>
  [...db.workOrders, ...db.jobs.map(job => job.workOrder)].find(
    ({id}) => id === workOrderId,
  )?.title;

const recordEvent =
  type =>
  ({db, me, body}) => {
    const workOrderTitle = findTitle(db, body.workOrderId);
    db.timerEvents.push({...body, type, workOrderTitle, employeeId: me.id});
    return {id: body.id};
  };

const getTimesheet = ({db, me, query}) => {
  const {timeZone, periodAnchor} = db.company;
  const isOwn = record => record.employeeId === me.id && !record.deletedAt;
  const now = toInstant(Date.now());
  const timers = applyTimerEvents([], db.timerEvents.filter(isOwn), timeZone);
  const from =
    query.week ?? addDays(getWeekStart(getToday(timeZone), periodAnchor), -14);
  const to = addDays(from, query.week ? 6 : 27);
  const entries = applyTimers(db.timeEntries.filter(isOwn), timers, now);
  return {
    from,
    to,
    timers: timers.map((timer, index) => {
      const {end, flags} = resolveTimer(timers, index, now);
      return {...timer, endedAt: end, flags};
    }),
    entries: entries.filter(({start}) => start >= from),
    assignedDays: db.assignedDays,
  };
};

export const routes = {
  'GET /timesheet': getTimesheet,
  'POST /time-entries/start': recordEvent('start'),
  'POST /time-entries/pause': recordEvent('pause'),
  'POST /time-entries/finish': recordEvent('finish'),

  'POST /time-entries': ({db, me, body}) =>
    insertRecord(
      db.timeEntries,
      buildTimeEntry({
        employeeId: me.id,
        source: 'manual',
        workOrderId: undefined,
        workOrderTitle: findTitle(db, body.workOrderId),
        projectName: undefined,
        ...body,
      }),
    ),

  'PATCH /time-entries/:id': ({db, params, body}) =>
    updateRecord(db.timeEntries, params.id, body),

  'DELETE /time-entries/:id': ({db, params}) => {
    findRecord(db.timeEntries, params.id).deletedAt = toInstant(Date.now());
  },

  'GET /time-entries/:id/history': ({db, params}) => ({
    entry: findRecord(db.timeEntries, params.id),
    changes: db.timeEntryChanges.filter(({entryId}) => entryId === params.id),
  }),
};
