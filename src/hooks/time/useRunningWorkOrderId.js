import useActiveTimer from './useActiveTimer';

/** Returns the id of the work order whose timer runs, or undefined. */
const useRunningWorkOrderId = () => {
  const timer = useActiveTimer();
  return timer?.state === 'running' ? timer.workOrderId : undefined;
};

export default useRunningWorkOrderId;
