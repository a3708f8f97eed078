import uuid from 'react-native-uuid';
import {api, MAX_PAGE_SIZE} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const CHANGE_ASSIGNMENTS = 'assignments/change';

const ASSIGNMENT_TOPICS = [
  'assignments',
  'workOrders',
  'projects',
  'employees',
];
const CALENDAR_TOPICS = [...ASSIGNMENT_TOPICS, 'timeOff', 'company'];

export const scheduleApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['Calendar']} */
    getCalendar: builder.query({
      query: params => ({url: '/calendar', params}),
      // Every timer changes `timeEntries`, so useCalendar follows it only in view.
      providesTags: CALENDAR_TOPICS,
    }),
    /** @param {Schemas['AvailabilityQuery']} data */
    getAvailability: builder.query({
      query: data => ({method: 'POST', url: '/availability', data}),
      providesTags: [...CALENDAR_TOPICS, 'timeEntries'],
    }),
    /** @returns {Schemas['AssignmentList']} */
    listAssignments: builder.query({
      query: params => ({
        url: '/assignments',
        params: {...params, limit: MAX_PAGE_SIZE},
        allPages: true,
      }),
      providesTags: ASSIGNMENT_TOPICS,
    }),
    /** @returns {Schemas['WorkOrderList']} */
    listWorkOrdersToSchedule: builder.query({
      query: () => ({
        url: '/work-orders',
        params: {
          status: 'open',
          projectStatus: 'planned,active',
          limit: MAX_PAGE_SIZE,
        },
        allPages: true,
      }),
      providesTags: ['workOrders', 'projects'],
    }),
    /** @param {Schemas['NewTimeOff']} data */
    createTimeOff: builder.mutation({
      query: data => ({method: 'POST', url: '/time-off', data}),
      invalidatesTags: ['timeOff'],
    }),
    /** @param {Schemas['TimeOffPatch']} data */
    updateTimeOff: builder.mutation({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: `/time-off/${id}`,
        data,
      }),
      invalidatesTags: ['timeOff'],
    }),
    deleteTimeOff: builder.mutation({
      query: id => ({method: 'DELETE', url: `/time-off/${id}`}),
      invalidatesTags: ['timeOff'],
    }),
  }),
});

export const {
  useGetCalendarQuery,
  useGetAvailabilityQuery,
  useListAssignmentsQuery,
  useLazyListAssignmentsQuery,
  useListWorkOrdersToScheduleQuery,
  useCreateTimeOffMutation,
  useUpdateTimeOffMutation,
  useDeleteTimeOffMutation,
} = scheduleApi;

/** `assignments` are the records as the request will leave them. */
const buildAction = (label, request, assignments) => ({
  type: CHANGE_ASSIGNMENTS,
  label,
  requests: [request],
  topics: ['assignments', 'workOrders'],
  payload: {assignments},
});

/** @param {Schemas['Assignment']} assignment */
const getPrecondition = ({version, start, end}) => ({
  version,
  previousStart: start,
  previousEnd: end,
});

const UNSEEN = {status: 'assigned', delivery: 'pending'};

const predictNewAssignment = (job, employee, {start, end}) => ({
  ...job,
  ...UNSEEN,
  id: uuid.v4(),
  version: 1,
  employeeId: employee.id,
  employeeName: employee.name,
  employeePhone: employee.phone ?? '',
  start,
  end,
});

const predictCancellation = assignment => ({
  ...assignment,
  status: 'cancelled',
  version: assignment.version + 1,
});

/** Assigns each of `employees` ({id, name}) each of `windows`. */
export const buildAssignAction = ({
  workOrder,
  employees,
  windows,
  confirmOverlap,
}) => {
  const job = {
    workOrderId: workOrder.id,
    workOrderTitle: workOrder.title,
    workOrderStatus: workOrder.status,
    address: workOrder.address,
    projectId: workOrder.projectId,
    projectName: workOrder.projectName,
  };
  const created = employees.flatMap(employee =>
    windows.map(window => predictNewAssignment(job, employee, window)),
  );
  const data = {
    workOrderId: workOrder.id,
    assignments: created.map(({id, employeeId, start, end}) => ({
      id,
      employeeId,
      start,
      end,
    })),
    confirmOverlap,
  };
  return buildAction(
    `Assign ${workOrder.title}`,
    {method: 'POST', url: '/assignment-batches', data},
    created,
  );
};

/** `moves` are `{assignment, window}`, all of one work order. */
export const buildShiftAction = ({moves, confirmOverlap}) => {
  const assignments = moves.map(({assignment, window}) => ({
    id: assignment.id,
    ...getPrecondition(assignment),
    ...window,
  }));
  return buildAction(
    `Move ${moves[0].assignment.workOrderTitle}`,
    {
      method: 'PATCH',
      url: '/assignment-batches',
      data: {assignments, confirmOverlap},
    },
    moves.map(({assignment, window}) => ({
      ...assignment,
      ...window,
      ...UNSEEN,
      version: assignment.version + 1,
    })),
  );
};

/** Moves the assignment to `window`, and gives it to `employee` if that is someone else. */
export const buildMoveAction = ({
  assignment,
  employee,
  window,
  confirmOverlap,
}) => {
  if (employee.id === assignment.employeeId) {
    return buildShiftAction({moves: [{assignment, window}], confirmOverlap});
  }
  const created = predictNewAssignment(assignment, employee, window);
  const data = {
    id: created.id,
    employeeId: employee.id,
    ...getPrecondition(assignment),
    ...window,
    confirmOverlap,
  };
  return buildAction(
    `Give ${assignment.workOrderTitle} to ${employee.name}`,
    {method: 'POST', url: `/assignments/${assignment.id}/reassign`, data},
    [predictCancellation(assignment), created],
  );
};

export const buildCancelAction = assignment =>
  buildAction(
    `Cancel ${assignment.workOrderTitle} for ${assignment.employeeName}`,
    {
      method: 'DELETE',
      url: `/assignments/${assignment.id}`,
      params: getPrecondition(assignment),
    },
    [predictCancellation(assignment)],
  );
