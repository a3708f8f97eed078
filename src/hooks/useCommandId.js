import isEqual from 'lodash-es/isEqual';
import {useRef} from 'react';
import uuid from 'react-native-uuid';
import {isRetryableError} from '~services/apiError';

/**
 * Returns `sendWithId(input, sendRequest)`, which calls `sendRequest(id)`. An
 * `input` whose last request got no answer keeps that request's id, so that the
 * server stores it once. Any other gets a new id.
 */
const useCommandId = () => {
  const unansweredRef = useRef(new Set());

  return async (input, sendRequest) => {
    const commands = unansweredRef.current;
    const command = [...commands].find(other =>
      isEqual(other.input, input),
    ) ?? {id: uuid.v4(), input};
    commands.delete(command);
    try {
      return await sendRequest(command.id);
    } catch (error) {
      if (isRetryableError(error)) {
        commands.add(command);
      }
      throw error;
    }
  };
};

export default useCommandId;
