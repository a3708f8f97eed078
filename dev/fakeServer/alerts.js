import {paginateRecords} from '../jest/fakeRoutes';

export const createData = () => ({alerts: []});

export const routes = {
  'GET /alerts': ({db, query}) => ({
    ...paginateRecords(db.alerts, query),
    totalCount: db.alerts.length,
  }),
};
