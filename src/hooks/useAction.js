import {showErrorToast} from '~utils/toast';
import useExclusiveTask from './useExclusiveTask';

/** Returns [runAction, isRunning] for a button: one run at a time, and a failure shows as a toast. */
const useAction = action => useExclusiveTask(action, showErrorToast);

export default useAction;
