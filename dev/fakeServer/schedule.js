import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import {estimateAvailability, isCancelled} from '~domain/assignments';
import {countSecondsBetween, getLocalDate, listDates} from '~domain/localDate';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

/** Returns an assignment of `field`, by default 09:00 to 12:00 on the fake clock's first day. */
export const buildAssignment = fields => ({
  id: 'assignment',
  workOrderId: 'work-order',
  employeeId: 'field',
  start: '2027-01-11T17:00:00Z',
  end: '2027-01-11T20:00:00Z',
  status: 'assigned',
  delivery: 'delivered',
  version: 1,
  employeeName: 'Felix Grant',
  employeePhone: '503-555-0103',
  workOrderTitle: 'Hang doors',
  workOrderStatus: 'scheduled',
  address: '418 Alder St, Portland',
  projectId: 'project',
  projectName: 'Alder Street kitchen',
  ...fields,
});

export const createData = () => ({assignments: [], timeOff: []});

const listAssignments = (db, query) =>
  sortBy(db.assignments, 'start').filter(assignment => {
    const date = getLocalDate(assignment.start, db.company.timeZone);
    const {from = date, to = date, employeeId, workOrderId} = query;
    return (
      from <= date &&
      date <= to &&
      [undefined, assignment.employeeId].includes(employeeId) &&
      [undefined, assignment.workOrderId].includes(workOrderId) &&
      (query.includeCancelled || !isCancelled(assignment))
    );
  });

const listLoads = (assignments, dates, timeZone) =>
  dates.map(date => ({
    date,
    overtimeSeconds: 0,
    loadSeconds: sumBy(
      assignments.filter(({start}) => getLocalDate(start, timeZone) === date),
      ({start, end}) => countSecondsBetween(start, end),
    ),
  }));

const insertAssignment = (db, {id, employeeId, start, end}, job) => {
  const {name: employeeName} = findRecord(db.employees, employeeId);
  return insertRecord(
    db.assignments,
    buildAssignment({...job, id, employeeId, employeeName, start, end}),
  );
};

export const routes = {
  'GET /calendar': ({db, query}) => {
    const assignments = listAssignments(db, query);
    const employees = sortBy(db.employees, ({role}) => role !== 'field');
    return {
      employees: employees.map(employee => ({
        days: listLoads(
          assignments.filter(({employeeId}) => employeeId === employee.id),
          listDates(query.from, query.to),
          db.company.timeZone,
        ),
        ...employee,
      })),
      assignments,
      timeOff: db.timeOff,
    };
  },
  'POST /availability': ({db, body}) => ({
    items: estimateAvailability(
      {...db, assignments: listAssignments(db, {})},
      body,
      db.company.timeZone,
    ).map(item => ({...item, weekSeconds: 0, addedOvertimeSeconds: 0})),
  }),

  'GET /assignments': ({db, query}) =>
    paginateRecords(listAssignments(db, query), query),
  'POST /assignment-batches': ({db, body}) => {
    const {id, title} = findRecord(db.workOrders, body.workOrderId);
    const job = {workOrderId: id, workOrderTitle: title};
    return {
      items: body.assignments.map(item => insertAssignment(db, item, job)),
    };
  },
  'PATCH /assignment-batches': ({db, body}) => ({
    items: body.assignments.map(({id, version, start, end}) =>
      updateRecord(db.assignments, id, {version, start, end}),
    ),
  }),
  'POST /assignments/:id/reassign': ({db, params, body}) => {
    const {workOrderId, workOrderTitle} = updateRecord(
      db.assignments,
      params.id,
      {
        version: body.version,
        status: 'cancelled',
      },
    );
    return insertAssignment(db, body, {workOrderId, workOrderTitle});
  },
  'DELETE /assignments/:id': ({db, params, query}) => {
    const version = Number(query.version);
    updateRecord(db.assignments, params.id, {version, status: 'cancelled'});
  },

  'POST /time-off': ({db, body}) => insertRecord(db.timeOff, body),
  'PATCH /time-off/:id': ({db, params, body}) =>
    updateRecord(db.timeOff, params.id, body),
  'DELETE /time-off/:id': ({db, params}) => deleteRecord(db.timeOff, params.id),
};
