import {createSelector} from '@reduxjs/toolkit';
import {applyTimerEvents} from '~domain/timers';
import {
  CHANGE_TIME_ENTRY,
  CHANGE_TIMER,
  timeEntryApi,
} from '~services/timeEntryService';
import {createSyncedSlice} from '../createSyncedSlice';
import {
  createActionsSelector,
  listPayloads,
  selectUnsentActions,
} from './pendingActionsSlice';
import {selectCompany} from './sessionSlice';

export const timesheetSlice = createSyncedSlice({
  name: 'timesheet',
  version: 1,
  endpoint: timeEntryApi.endpoints.getTimesheet,
});

const selectTimerEvents = createSelector(
  [createActionsSelector(CHANGE_TIMER)],
  listPayloads,
);

export const selectEntryChanges = createSelector(
  [createActionsSelector(CHANGE_TIME_ENTRY)],
  listPayloads,
);

/** Returns the employee's recent timers, queued actions included, in start order. */
export const selectTimers = createSelector(
  [timesheetSlice.selectData, selectTimerEvents, selectCompany],
  (data, events, company) =>
    applyTimerEvents(data?.timers ?? [], events, company?.timeZone),
);

/** Returns the ids of the work orders that a queued Finish marks done. */
export const selectDoneWorkOrderIds = createSelector(
  [selectTimerEvents],
  events =>
    events.filter(event => event.markDone).map(event => event.workOrderId),
);

/** Returns the ids of the timers and entries that have an action waiting to sync. */
export const selectUnsentTimeIds = createSelector(
  [selectUnsentActions],
  actions =>
    listPayloads(
      actions.filter(({type}) =>
        [CHANGE_TIMER, CHANGE_TIME_ENTRY].includes(type),
      ),
    ).map(({id}) => id),
);
