import sortBy from 'lodash-es/sortBy';
import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const LIST_TOPICS = ['projects', 'workOrders', 'contacts'];
const DETAIL_TOPICS = [
  ...LIST_TOPICS,
  'assignments',
  'timeEntries',
  'employees',
];
// Changing a project can cancel its assignments, and its work orders and quote name it.
const WRITE_TOPICS = ['projects', 'workOrders', 'assignments', 'quotes'];

const getUrl = id => `/projects/${encodeURIComponent(id)}`;

/** Returns an `onQueryStarted` that edits the cached plan at once, and undoes that if the request fails. */
const editCachedPlan =
  editProject =>
  (arg, {dispatch, queryFulfilled}) => {
    const {undo} = dispatch(
      api.util.updateQueryData('getProject', arg.projectId, project => {
        editProject(project, arg);
      }),
    );
    queryFulfilled.catch(undo);
  };

const projectApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['ProjectList']} */
    listProjects: builder.infiniteQuery(
      definePagedQuery({
        query: params => ({url: '/projects', params}),
        providesTags: LIST_TOPICS,
      }),
    ),
    /** @returns {Schemas['Project']} */
    getProject: builder.query({query: getUrl, providesTags: DETAIL_TOPICS}),
    /** @param {Schemas['NewProject']} data */
    createProject: builder.mutation({
      query: data => ({method: 'POST', url: '/projects', data}),
      invalidatesTags: WRITE_TOPICS,
    }),
    /** @param {Schemas['ProjectPatch']} data */
    updateProject: builder.mutation({
      query: ({id, ...data}) => ({method: 'PATCH', url: getUrl(id), data}),
      invalidatesTags: WRITE_TOPICS,
    }),
    deleteProject: builder.mutation({
      query: id => ({method: 'DELETE', url: getUrl(id)}),
      invalidatesTags: WRITE_TOPICS,
    }),
    restoreProject: builder.mutation({
      query: id => ({method: 'POST', url: `${getUrl(id)}/restore`}),
      invalidatesTags: [...WRITE_TOPICS, 'contacts'],
    }),
    /** @param {Schemas['NewPlanPhase']} data */
    createPhase: builder.mutation({
      query: data => ({method: 'POST', url: '/plan-phases', data}),
      invalidatesTags: ['projects'],
    }),
    /** @param {Schemas['PlanPhasePatch']} data */
    updatePhase: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: `/plan-phases/${id}`,
        data,
      }),
      invalidatesTags: ['projects'],
    }),
    setPhaseDone: builder.mutation({
      query: ({id, version, done}) => ({
        method: 'PATCH',
        url: `/plan-phases/${id}`,
        data: {version, done},
      }),
      onQueryStarted: editCachedPlan((project, {id, version, done}) =>
        Object.assign(
          project.phases.find(phase => phase.id === id),
          {done, version: version + 1},
        ),
      ),
      invalidatesTags: ['projects'],
    }),
    setPhaseOrder: builder.mutation({
      query: ({projectId, phaseIds}) => ({
        method: 'PUT',
        url: `${getUrl(projectId)}/phase-order`,
        data: {phaseIds},
      }),
      onQueryStarted: editCachedPlan((project, {phaseIds}) => {
        project.phases = sortBy(project.phases, ({id}) => phaseIds.indexOf(id));
      }),
      invalidatesTags: ['projects'],
    }),
    deletePhase: builder.mutation({
      query: id => ({method: 'DELETE', url: `/plan-phases/${id}`}),
      invalidatesTags: ['projects'],
    }),
  }),
});

export const {
  useListProjectsInfiniteQuery,
  useGetProjectQuery,
  useCreateProjectMutation,
  useUpdateProjectMutation,
  useDeleteProjectMutation,
  useRestoreProjectMutation,
  useCreatePhaseMutation,
  useUpdatePhaseMutation,
  useSetPhaseDoneMutation,
  useSetPhaseOrderMutation,
  useDeletePhaseMutation,
} = projectApi;
