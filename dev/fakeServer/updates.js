import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

/** Returns an update by `office` about the whole project of `buildJob`. */
export const buildUpdate = fields => ({
  id: 'update',
  projectId: 'project',
  projectName: 'Alder Street kitchen',
  authorId: 'office',
  authorName: 'Olive Park',
  text: 'The worktop arrives at 8.',
  photoUrls: [],
  photoCount: fields?.photoUrls?.length ?? 0,
  version: 1,
  createdAt: '2027-01-11T15:00:00Z',
  ...fields,
});

export const createData = () => ({updates: []});

export const routes = {
  'GET /updates': ({db, query}) => paginateRecords(db.updates, query),
  'POST /updates': ({db, me, body}) =>
    insertRecord(
      db.updates,
      buildUpdate({...body, authorId: me.id, authorName: me.name}),
    ),
  'PATCH /updates/:id': ({db, params, body}) =>
    updateRecord(db.updates, params.id, body),
  'DELETE /updates/:id': ({db, params}) => deleteRecord(db.updates, params.id),
  'POST /updates/:id/photos': ({db, params, body}) => {
    const url = `/files/${body.id}`;
    const update = findRecord(db.updates, params.id);
    update.photoUrls = [...new Set([...update.photoUrls, url])];
    return {id: body.id, url};
  },
};
