import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

/** Returns a document that awaits a signature, in the project of `buildJob`. */
export const buildDocument = fields => ({
  id: 'document',
  projectId: 'project',
  projectName: 'Alder Street kitchen',
  clientName: 'Dana Whitfield',
  clientEmail: 'dana@example.com',
  title: 'Completion sign-off',
  body: 'The work is complete.',
  status: 'awaiting_signature',
  version: 1,
  createdAt: '2027-01-08T17:00:00Z',
  ...fields,
});

export const createData = () => ({documents: [], documentTemplates: []});

export const routes = {
  'GET /documents': ({db, query}) =>
    paginateRecords(
      db.documents.filter(
        ({archivedAt}) => Boolean(archivedAt) === Boolean(query.archived),
      ),
      query,
    ),
  'GET /documents/:id': ({db, params}) => findRecord(db.documents, params.id),
  'POST /documents': ({db, body}) =>
    insertRecord(db.documents, buildDocument({...body, status: 'draft'})),
  'PATCH /documents/:id': ({db, params, body}) =>
    updateRecord(db.documents, params.id, body),
  'DELETE /documents/:id': ({db, params}) => {
    deleteRecord(db.documents, params.id);
    return {outcome: 'deleted'};
  },
  'POST /documents/:id/restore': ({db, params}) =>
    Object.assign(findRecord(db.documents, params.id), {archivedAt: undefined}),
  'POST /documents/:id/request-signature': ({db, params}) =>
    Object.assign(findRecord(db.documents, params.id), {
      status: 'awaiting_signature',
    }),
  'POST /documents/:id/signatures': ({db, me, params, body}) => {
    const signature = {...body, capturedByName: me.name};
    Object.assign(findRecord(db.documents, params.id), {
      status: 'signed',
      signature,
    });
    return signature;
  },

  'GET /document-templates': ({db, query}) =>
    paginateRecords(db.documentTemplates, query),
  'GET /document-templates/:id': ({db, params}) =>
    findRecord(db.documentTemplates, params.id),
  'GET /document-templates/:id/filled': ({db, params}) =>
    findRecord(db.documentTemplates, params.id),
  'POST /document-templates': ({db, body}) =>
    insertRecord(db.documentTemplates, body),
  'DELETE /document-templates/:id': ({db, params}) =>
    deleteRecord(db.documentTemplates, params.id),
};
