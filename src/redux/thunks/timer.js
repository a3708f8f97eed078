import uuid from 'react-native-uuid';
import {toInstant} from '~domain/localDate';
import {findActiveTimer, getTarget, getTargetKey} from '~domain/timers';
import {buildTimerAction} from '~services/timeEntryService';
import {selectTimers} from '../slices/timesheetSlice';
import {enqueueAction} from './queue';

const buildEvent = (type, timer, occurredAt) => ({
  ...getTarget(timer),
  type,
  id: timer.id,
  occurredAt,
});

/** Starts time on `target`, and resolves with the running timer that this stopped, if any. */
export const startTimer = target => async (dispatch, getState) => {
  const now = toInstant(Date.now());
  const activeTimer = findActiveTimer(selectTimers(getState()), now);
  const runningTimer = activeTimer?.state === 'running' ? activeTimer : null;
  if (runningTimer && getTargetKey(runningTimer) === getTargetKey(target)) {
    return null;
  }
  const events = [
    ...(runningTimer ? [buildEvent('pause', runningTimer, now)] : []),
    buildEvent('start', {...target, id: uuid.v4()}, now),
  ];
  await dispatch(enqueueAction(buildTimerAction(events)));
  return runningTimer;
};

/** `type` is "pause" or "finish". */
export const stopTimer = (type, timer, {markDone} = {}) => {
  const event = {...buildEvent(type, timer, toInstant(Date.now())), markDone};
  return enqueueAction(buildTimerAction([event]));
};
