import uuid from 'react-native-uuid';
import {toInstant} from '~domain/localDate';
import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const TICK_STEP = 'checklist/tick';
export const UPLOAD_ATTACHMENT = 'attachment/upload';

const READ_TOPICS = [
  'workOrders',
  'projects',
  'assignments',
  'timeEntries',
  'employees',
];
const WRITE_TOPICS = ['workOrders', 'assignments'];

const getUrl = id => `/work-orders/${encodeURIComponent(id)}`;

const workOrderApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['WorkOrderList']} */
    listWorkOrders: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({url: '/work-orders', params}),
        providesTags: READ_TOPICS,
      }),
    ),
    /** @returns {Schemas['WorkOrder']} */
    getWorkOrder: builder.query({query: getUrl, providesTags: READ_TOPICS}),
    /** @param {Schemas['NewWorkOrder']} data */
    createWorkOrder: builder.mutation({
      query: data => ({method: 'POST', url: '/work-orders', data}),
      invalidatesTags: ['workOrders'],
    }),
    /** @param {Schemas['WorkOrderPatch']} data */
    updateWorkOrder: builder.mutation({
      query: ({id, ...data}) => ({method: 'PATCH', url: getUrl(id), data}),
      invalidatesTags: WRITE_TOPICS,
    }),
    deleteWorkOrder: builder.mutation({
      query: id => ({method: 'DELETE', url: getUrl(id)}),
      invalidatesTags: WRITE_TOPICS,
    }),
    restoreWorkOrder: builder.mutation({
      query: id => ({method: 'POST', url: `${getUrl(id)}/restore`}),
      invalidatesTags: ['workOrders'],
    }),
    deleteAttachment: builder.mutation({
      query: id => ({method: 'DELETE', url: `/attachments/${id}`}),
      invalidatesTags: ['workOrders'],
    }),
  }),
});

export const {
  useListWorkOrdersInfiniteQuery,
  useGetWorkOrderQuery,
  useCreateWorkOrderMutation,
  useUpdateWorkOrderMutation,
  useDeleteWorkOrderMutation,
  useRestoreWorkOrderMutation,
  useDeleteAttachmentMutation,
} = workOrderApi;

export const buildTickAction = (workOrderId, item, done) => {
  const tick = {
    id: uuid.v4(),
    workOrderId,
    itemId: item.id,
    done,
    occurredAt: toInstant(Date.now()),
  };
  return {
    type: TICK_STEP,
    label: `${done ? 'Step done' : 'Step not done'}: ${item.text}`,
    requests: [{method: 'POST', url: '/checklist-ticks', data: tick}],
    topics: ['jobs', 'workOrders'],
    payload: tick,
  };
};

/** `file` is a picked LocalFile with the `id` of its attachment. */
export const buildUploadAction = (workOrderId, {id, ...file}) => {
  const data = {id, workOrderId, fileName: file.name};
  return {
    type: UPLOAD_ATTACHMENT,
    label: `Attachment: ${file.name}`,
    requests: [{method: 'POST', url: '/attachments', data, file}],
    topics: ['workOrders'],
    payload: {...data, mimeType: file.type},
  };
};

/**
 * Returns the argument of `fetchCachedFile`.
 * @param {Schemas['Attachment']} attachment
 */
export const toCachedFile = ({id, fileUrl, fileName, mimeType}) => ({
  id,
  url: fileUrl,
  name: fileName,
  type: mimeType,
});
