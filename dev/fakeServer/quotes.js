import {calculateQuoteTotals} from '~domain/quotes';
import {
  createProblem,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

export const buildQuoteLine = fields => ({
  id: 'panel',
  description: 'Glass panel',
  quantity: '2',
  unitPrice: '150.00',
  taxRate: '0.1',
  ...fields,
});

export const buildQuote = fields => ({
  id: 'quote',
  contactId: 'dana',
  number: 'Q-0001',
  status: 'draft',
  lines: [buildQuoteLine()],
  notes: '',
  terms: '',
  createdAt: '2027-01-11T16:00:00Z',
  version: 1,
  ...fields,
});

const toResponse = (db, quote) => {
  const contact = findRecord(db.contacts, quote.contactId);
  return {
    ...quote,
    ...calculateQuoteTotals(quote.lines),
    contact,
    contactName: contact.name,
  };
};

const createStatusRoute =
  status =>
  ({db, params}) =>
    toResponse(db, Object.assign(findRecord(db.quotes, params.id), {status}));

export const createData = () => ({
  quotes: [],
  quoteSuggestions: [],
  emails: [],
});

export const routes = {
  'GET /quotes': ({db, query}) =>
    paginateRecords(
      db.quotes
        .filter(({status}) => status === (query.status ?? status))
        .map(quote => toResponse(db, quote)),
      query,
    ),
  'GET /quotes/suggestions': ({db}) => ({items: db.quoteSuggestions}),
  'GET /quotes/:id': ({db, params}) =>
    toResponse(db, findRecord(db.quotes, params.id)),
  'GET /quotes/:id/pdf': () => '%PDF',
  'POST /quotes': ({db, body}) =>
    toResponse(db, insertRecord(db.quotes, buildQuote(body))),
  'PATCH /quotes/:id': ({db, params, body}) => {
    const current = toResponse(db, findRecord(db.quotes, params.id));
    if (body.version !== current.version) {
      throw createProblem(409, 'stale_version', {current});
    }
    return toResponse(db, updateRecord(db.quotes, params.id, body));
  },
  'POST /quotes/:id/mark-sent': createStatusRoute('sent'),
  'POST /quotes/:id/accept': createStatusRoute('accepted'),
  'POST /quotes/:id/decline': createStatusRoute('declined'),
  'POST /quotes/:id/emails': ({db, params, body}) =>
    insertRecord(db.emails, {
      ...body,
      referenceId: params.id,
      status: 'pending',
      attemptCount: 0,
    }),
  'GET /emails': ({db, query}) =>
    paginateRecords(
      db.emails.filter(({referenceId}) => referenceId === query.referenceId),
      query,
    ),
};
