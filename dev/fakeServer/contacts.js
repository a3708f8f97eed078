import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

export const buildContact = fields => ({
  id: 'dana',
  name: 'Dana Whitfield',
  companyName: '',
  phone: '(503) 555-0142',
  email: 'dana@example.com',
  address: '418 Alder St',
  type: 'client',
  version: 1,
  ...fields,
});

export const buildRequirement = fields => ({
  id: 'panel',
  contactId: 'dana',
  description: 'Glass panel',
  quantity: '2',
  notes: '',
  version: 1,
  ...fields,
});

export const createData = () => ({contacts: [], requirements: []});

export const routes = {
  'GET /contacts': ({db, query}) => {
    const contacts = db.contacts.filter(
      ({name, type, archivedAt}) =>
        name.toLowerCase().includes(query.search ?? '') &&
        type === (query.type ?? type) &&
        Boolean(archivedAt) === Boolean(query.archived),
    );
    return {...paginateRecords(contacts, query), totalCount: contacts.length};
  },
  'GET /contacts/duplicates': ({db, query}) =>
    paginateRecords(
      db.contacts.filter(
        ({id, name}) => name === query.name && id !== query.excludeId,
      ),
    ),
  'GET /contacts/:id': ({db, params}) => findRecord(db.contacts, params.id),
  'POST /contacts': ({db, body}) => insertRecord(db.contacts, body),
  'PATCH /contacts/:id': ({db, params, body}) =>
    updateRecord(db.contacts, params.id, body),
  'POST /contacts/:id/restore': ({db, params}) =>
    Object.assign(findRecord(db.contacts, params.id), {archivedAt: undefined}),
  'GET /requirements': ({db, query}) =>
    paginateRecords(
      db.requirements.filter(({contactId}) => contactId === query.contactId),
      query,
    ),
  'POST /requirements': ({db, body}) => insertRecord(db.requirements, body),
  'PATCH /requirements/:id': ({db, params, body}) =>
    updateRecord(db.requirements, params.id, body),
  'DELETE /requirements/:id': ({db, params}) =>
    deleteRecord(db.requirements, params.id),
};
