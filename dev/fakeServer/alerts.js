import countBy from 'lodash-es/countBy';
import {paginateRecords} from '../jest/fakeRoutes';

export const createData = () => ({alerts: []});

export const routes = {
  'GET /alerts': ({db, query}) => {
    const alerts = db.alerts.filter(({type}) => type === (query.type ?? type));
    return {
      ...paginateRecords(alerts, query),
      totalCount: alerts.length,
      countsByType: countBy(alerts, 'type'),
    };
  },
};
