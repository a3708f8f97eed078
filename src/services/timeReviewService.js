import {api, MAX_PAGE_SIZE} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// An admin's approvals and corrections need a connection; an employee's own are queued.
const defineReview = (builder, query) =>
  builder.mutation({query, invalidatesTags: ['timeEntries']});

const buildPost = (url, data) => ({method: 'POST', url, data});

const timeReviewApi = api.injectEndpoints({
  endpoints: builder => ({
    listEmployeeTime: builder.query({
      query: params => ({
        url: '/time-entries',
        params: {...params, limit: MAX_PAGE_SIZE},
        allPages: true,
      }),
      transformResponse: list => list.items,
      providesTags: ['timeEntries', 'payPeriods', 'workOrders'],
    }),
    approveTimeEntries: defineReview(builder, entries =>
      buildPost('/time-entries/approve', {
        entries: entries.map(({id, version}) => ({id, version})),
      }),
    ),
    /** @param {Schemas['TimeApprovalRange']} data */
    approveUnflaggedTime: defineReview(builder, dates =>
      buildPost('/time-entries/approve-unflagged', dates),
    ),
    /** @param {Schemas['NewTimeEntry']} data */
    addEmployeeTime: defineReview(builder, entry =>
      buildPost('/time-entries', entry),
    ),
    /** @param {Schemas['TimeEntryPatch']} data */
    correctTimeEntry: defineReview(builder, ({id, ...data}) => ({
      method: 'PATCH',
      url: `/time-entries/${id}`,
      data,
    })),
    deleteEmployeeTime: defineReview(builder, ({id, editReason}) => ({
      method: 'DELETE',
      url: `/time-entries/${id}`,
      params: {editReason},
    })),
    /** @param {Schemas['NewTimeEntryBreak']} data */
    insertBreak: defineReview(builder, ({entryId, ...data}) =>
      buildPost(`/time-entries/${entryId}/breaks`, data),
    ),
    /** @param {Schemas['ForgottenTimerStop']} data */
    stopForgottenTimer: defineReview(builder, ({entryId, ...data}) =>
      buildPost(`/time-entries/${entryId}/stop`, data),
    ),
  }),
});

export const {
  useAddEmployeeTimeMutation,
  useApproveTimeEntriesMutation,
  useApproveUnflaggedTimeMutation,
  useCorrectTimeEntryMutation,
  useDeleteEmployeeTimeMutation,
  useInsertBreakMutation,
  useListEmployeeTimeQuery,
  useStopForgottenTimerMutation,
} = timeReviewApi;
