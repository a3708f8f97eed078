import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// Deactivating someone also cancels their assignments and stops their timer.
const WRITE_TOPICS = ['employees', 'assignments', 'timeEntries'];

const getUrl = id => `/employees/${encodeURIComponent(id)}`;

const employeeApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['EmployeeList']} */
    listEmployees: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({url: '/employees', params}),
        providesTags: ['employees'],
      }),
    ),
    /** @returns {Schemas['Employee']} */
    getEmployee: builder.query({
      query: getUrl,
      providesTags: ['employees', 'assignments'],
    }),
    /** @param {Schemas['NewEmployee']} data */
    createEmployee: builder.mutation({
      query: data => ({method: 'POST', url: '/employees', data}),
      invalidatesTags: ['employees'],
    }),
    /** @param {Schemas['EmployeePatch']} data */
    updateEmployee: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: getUrl(id),
        data,
      }),
      invalidatesTags: WRITE_TOPICS,
    }),
    deleteEmployee: builder.mutation({
      query: id => ({method: 'DELETE', url: getUrl(id)}),
      invalidatesTags: WRITE_TOPICS,
    }),
    restoreEmployee: builder.mutation({
      query: id => ({method: 'POST', url: `${getUrl(id)}/restore`}),
      invalidatesTags: ['employees'],
    }),
  }),
});

export const {
  useListEmployeesInfiniteQuery,
  useGetEmployeeQuery,
  useCreateEmployeeMutation,
  useUpdateEmployeeMutation,
  useDeleteEmployeeMutation,
  useRestoreEmployeeMutation,
} = employeeApi;
