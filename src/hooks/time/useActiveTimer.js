import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {toInstant} from '~domain/localDate';
import {findActiveTimer} from '~domain/timers';
import useNow from '~hooks/useNow';
import {selectTimers} from '~redux/slices/timesheetSlice';

/** Returns the `{id, state: 'running' | 'paused', workOrderId?, …}` of the employee's timer, or null. */
const useActiveTimer = () => {
  const timers = useSelector(selectTimers);
  const now = useNow();
  return useMemo(() => findActiveTimer(timers, toInstant(now)), [timers, now]);
};

export default useActiveTimer;
