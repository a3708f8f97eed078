import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

export const createData = () => ({});

export const routes = {
  'GET /employees': ({db, query}) =>
    paginateRecords(
      db.employees.filter(
        ({active}) => String(query.active ?? active) === String(active),
      ),
      query,
    ),
  'GET /employees/:id': ({db, params}) => {
    const employee = findRecord(db.employees, params.id);
    return {rates: [{hourlyRate: employee.hourlyRate}], ...employee};
  },
  'POST /employees': ({db, body}) =>
    insertRecord(db.employees, {active: true, ...body}),
  'PATCH /employees/:id': ({db, params, body}) =>
    updateRecord(db.employees, params.id, body),
  'DELETE /employees/:id': ({db, params}) => {
    deleteRecord(db.employees, params.id);
    return {outcome: 'deleted'};
  },
  'PATCH /company': ({db, body}) =>
    updateRecord([db.company], db.company.id, body),
};
