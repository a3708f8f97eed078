import {api, definePagedQuery, MAX_PAGE_SIZE} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const ACKNOWLEDGE_JOB = 'job/acknowledge';
export const SAVE_SITE_LOCATION = 'job/saveSiteLocation';

const EARLIER_PAGE_SIZE = 20;
const JOB_TOPICS = [
  'jobs',
  'assignments',
  'workOrders',
  'projects',
  'contacts',
  'documents',
  'updates',
];

export const jobApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['JobList']} */
    listJobs: builder.query({
      query: () => ({
        url: '/jobs',
        params: {limit: MAX_PAGE_SIZE},
        allPages: true,
      }),
      providesTags: JOB_TOPICS,
    }),
    /** @returns {Schemas['JobList']} */
    listEarlierJobs: builder.infiniteQuery(
      definePagedQuery({
        query: () => ({
          url: '/jobs',
          params: {earlier: true, limit: EARLIER_PAGE_SIZE},
        }),
        providesTags: JOB_TOPICS,
      }),
    ),
    /** @returns {Schemas['Job']} */
    getJob: builder.query({
      query: id => `/jobs/${encodeURIComponent(id)}`,
      providesTags: JOB_TOPICS,
    }),
  }),
});

/** @param {Schemas['Job']} job */
export const buildAcknowledgeAction = ({id, version, workOrder}) => ({
  type: ACKNOWLEDGE_JOB,
  label: `Acknowledge ${workOrder.title}`,
  requests: [
    {method: 'POST', url: `/assignments/${id}/acknowledge`, data: {version}},
  ],
  topics: ['jobs'],
  payload: {id, version},
});

export const buildSiteLocationAction = (workOrder, {lat, lng}) => ({
  type: SAVE_SITE_LOCATION,
  label: `Site location of ${workOrder.title}`,
  requests: [
    {
      method: 'PUT',
      url: `/work-orders/${workOrder.id}/site-location`,
      data: {lat, lng, occurredAt: new Date().toISOString()},
    },
  ],
  topics: ['jobs', 'workOrders'],
  payload: {workOrderId: workOrder.id, lat, lng},
});

export const {useGetJobQuery, useListEarlierJobsInfiniteQuery} = jobApi;
