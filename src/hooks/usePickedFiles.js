import {useEffect, useEffectEvent, useRef} from 'react';
import {useDevice} from '~providers/DeviceProvider';

/**
 * Deletes a form's picked files, `listFiles()`, from the outbox when it closes.
 * Returns `queueFiles(enqueue)`, which leaves them to the actions that `enqueue()` adds.
 */
const usePickedFiles = listFiles => {
  const {fileStore} = useDevice();
  const areQueuedRef = useRef(false);

  const removeUnqueuedFiles = useEffectEvent(() => {
    if (!areQueuedRef.current) {
      Promise.allSettled(listFiles().map(({path}) => fileStore.remove(path)));
    }
  });
  useEffect(() => () => removeUnqueuedFiles(), []);

  return async enqueue => {
    // Set first: the screen can close while the queue is being written.
    areQueuedRef.current = true;
    try {
      return await enqueue();
    } catch (error) {
      areQueuedRef.current = false;
      throw error;
    }
  };
};

export default usePickedFiles;
