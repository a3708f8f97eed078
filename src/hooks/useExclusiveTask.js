import {useRef, useState} from 'react';
import {useDevice} from '~providers/DeviceProvider';

/**
 * Returns [runTask, isRunning]. `runTask` ignores calls while `task` runs, and
 * passes its failure to `onError`. A thrown Error is a defect, so it is also reported.
 */
const useExclusiveTask = (task, onError) => {
  const {crashReporter} = useDevice();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const runTask = async (...args) => {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await task(...args);
    } catch (error) {
      if (error instanceof Error) {
        crashReporter.recordError(error);
      }
      onError(error);
      return undefined;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runTask, isRunning];
};

export default useExclusiveTask;
