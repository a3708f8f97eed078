import isNil from 'lodash-es/isNil';
import omit from 'lodash-es/omit';
import omitBy from 'lodash-es/omitBy';
import pick from 'lodash-es/pick';
import {toInstant} from '~domain/localDate';
import {getTargetTitle} from '~utils/timeLabels';
import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const CHANGE_TIMER = 'timer/change';
export const CHANGE_TIME_ENTRY = 'timeEntry/change';

const ENTRY_TOPICS = ['timeEntries', 'payPeriods', 'workOrders'];
const TIMESHEET_TOPICS = [...ENTRY_TOPICS, 'assignments', 'jobs', 'company'];
const EVENT_VERBS = {start: 'Start', pause: 'Pause', finish: 'Finish'};
const EVENT_FIELDS = ['id', 'occurredAt', 'markDone'];
const TARGET_FIELDS = ['workOrderId', 'activity'];
const ENTRY_FIELDS = [...TARGET_FIELDS, 'start', 'end', 'note', 'editReason'];

export const timeEntryApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['Timesheet']} */
    getTimesheet: builder.query({
      query: () => '/timesheet',
      providesTags: TIMESHEET_TOPICS,
    }),
    /** @returns {Schemas['Timesheet']} */
    getEarlierTimesheet: builder.query({
      query: week => ({url: '/timesheet', params: {week}}),
      providesTags: TIMESHEET_TOPICS,
    }),
    /** @returns {Schemas['TimeEntryHistory']} */
    getTimeEntryHistory: builder.query({
      query: id => `/time-entries/${encodeURIComponent(id)}/history`,
      providesTags: ENTRY_TOPICS,
    }),
  }),
});

const buildTimerRequest = event => ({
  method: 'POST',
  url: `/time-entries/${event.type}`,
  data: pick(event, EVENT_FIELDS, event.type === 'start' ? TARGET_FIELDS : []),
  stampSentAt: true,
});

/**
 * An event is `{type, id, occurredAt, markDone?}` with its timer's target. A
 * switch is one action of two events, so that both are saved or neither is.
 */
export const buildTimerAction = events => {
  const lastEvent = events[events.length - 1];
  return {
    type: CHANGE_TIMER,
    label: `${EVENT_VERBS[lastEvent.type]} timer: ${getTargetTitle(lastEvent)}`,
    requests: events.map(buildTimerRequest),
    topics: lastEvent.markDone ? ['timeEntries', 'jobs'] : ['timeEntries'],
    payload: events,
  };
};

const buildEntryAction = (verb, entry, request, payload) => ({
  type: CHANGE_TIME_ENTRY,
  label: `${verb} time: ${getTargetTitle(entry)}`,
  requests: [request],
  topics: ['timeEntries'],
  payload,
});

/** Returns the members of an entry's `fields` that the API takes. */
export const toEntryRequest = fields =>
  omitBy(pick(fields, ENTRY_FIELDS), isNil);

export const buildCreateEntryAction = (id, fields) =>
  buildEntryAction(
    'Add',
    fields,
    {
      method: 'POST',
      url: '/time-entries',
      data: {id, ...toEntryRequest(fields)},
      deferredData: {isOffline: true},
    },
    {type: 'create', id, fields},
  );

export const buildUpdateEntryAction = ({id, version}, fields) =>
  buildEntryAction(
    'Correct',
    fields,
    {
      method: 'PATCH',
      url: `/time-entries/${id}`,
      data: {
        ...toEntryRequest(fields),
        version,
        occurredAt: toInstant(Date.now()),
      },
      deferredData: {isOffline: true},
    },
    {type: 'update', id, fields: omit(fields, 'editReason')},
  );

/** @param {Schemas['TimeEntry']} entry */
export const buildDeleteEntryAction = (entry, {editReason, isOffline}) =>
  buildEntryAction(
    'Delete',
    entry,
    {
      method: 'DELETE',
      url: `/time-entries/${entry.id}`,
      params: {editReason, isOffline},
    },
    {type: 'delete', id: entry.id},
  );

export const {useGetEarlierTimesheetQuery, useGetTimeEntryHistoryQuery} =
  timeEntryApi;
