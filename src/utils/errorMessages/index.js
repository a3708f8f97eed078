import lowerCase from 'lodash-es/lowerCase';
import upperFirst from 'lodash-es/upperFirst';
import calendar from './calendar';
import contacts from './contacts';
import documents from './documents';
import fields from './fields';
import general from './general';
import jobs from './jobs';
import projects from './projects';
import quotes from './quotes';
import reports from './reports';
import settings from './settings';
import time from './time';

// Each value is the message for a code, or a function of the error that returns it.
const MESSAGES = {
  ...general,
  ...calendar,
  ...contacts,
  ...documents,
  ...jobs,
  ...projects,
  ...quotes,
  ...reports,
  ...settings,
  ...time,
};

const findMessage = error => {
  const message = MESSAGES[error?.code];
  return typeof message === 'function' ? message(error) : message;
};

/** Returns the user's words for one item of a problem's `errors`. */
export const getFieldErrorMessage = fieldError =>
  fields[fieldError.code]?.(fieldError.limit) ??
  findMessage(fieldError) ??
  fields.invalid();

// "lines.0.unitPrice" becomes "Unit price", and "workOrderId" "Work order".
const getFieldLabel = field =>
  upperFirst(lowerCase(field.split('.').pop()).replace(/ ids?$/, ''));

/** Returns the user's words for an ApiError. The server's `detail` is never shown. */
export const getErrorMessage = error => {
  const fieldError = error?.code === 'invalid_input' && error.errors?.[0];
  if (!fieldError?.field) {
    return findMessage(error) ?? general.internal;
  }
  const message = getFieldErrorMessage(fieldError);
  return fieldError.code in fields
    ? `${getFieldLabel(fieldError.field)}: ${message}`
    : message;
};
