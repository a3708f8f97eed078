import orderBy from 'lodash-es/orderBy';
import {paginateRecords} from '../jest/fakeRoutes';

export const createData = () => ({notifications: []});

export const routes = {
  'GET /notifications': ({db, query}) => ({
    ...paginateRecords(orderBy(db.notifications, 'sequence', 'desc'), query),
    unreadCount: db.notifications.filter(({readAt}) => !readAt).length,
  }),

  'POST /notifications/read': ({db, body}) => {
    const {fromSequence = 0, throughSequence} = body;
    db.notifications
      .filter(
        ({sequence}) => sequence >= fromSequence && sequence <= throughSequence,
      )
      .forEach(notification => {
        notification.readAt ??= new Date().toISOString();
      });
  },
};
