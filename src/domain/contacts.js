import deburr from 'lodash-es/deburr';
import sortBy from 'lodash-es/sortBy';
import {matchesSearch} from '~utils/textFormat';

export const CONTACT_TYPES = [
  {value: 'client', label: 'Client'},
  {value: 'supplier', label: 'Supplier'},
  {value: 'other', label: 'Other'},
];

const TEXT_FIELDS = ['name', 'companyName', 'phone', 'email', 'address'];
const CSV_HEADERS = ['Name', 'Company', 'Phone', 'Email', 'Address'];

export const getContactTypeLabel = type =>
  CONTACT_TYPES.find(({value}) => value === type).label;

/** Returns the detail that best tells `contact` from another of the same name. */
export const describeContact = contact =>
  contact.companyName || contact.address || contact.phone || contact.email;

/** Reports whether every word of `search` is in `contact`, for the contacts that the server cannot search. */
export const matchesContact = (contact, search) => {
  const text = [
    ...TEXT_FIELDS.map(field => contact[field]),
    contact.phone.replace(/\D/g, ''),
  ].join(' ');
  return search.split(/\s+/).every(word => matchesSearch(text, word));
};

export const sortContacts = contacts =>
  sortBy(contacts, ({name}) => deburr(name).toLowerCase());

const quoteCell = text => `"${text.replaceAll('"', '""')}"`;

/** Formats `contacts` as a file for the server's importer. */
export const formatContactsCsv = contacts =>
  [
    CSV_HEADERS,
    ...contacts.map(contact => TEXT_FIELDS.map(field => contact[field])),
  ]
    .map(cells => cells.map(quoteCell).join(','))
    .join('\n');
