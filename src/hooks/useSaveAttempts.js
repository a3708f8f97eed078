import isEqual from 'lodash-es/isEqual';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import {isRetryableError} from '~services/apiError';

/**
 * Calls useSaveForm's `onCreate` and `onSave` with the right id. An attempt that
 * got no answer may have been stored, and the server ignores the values of a
 * second request with its id. So other values need an update, or a new id.
 */
const useSaveAttempts = ({record, onCreate, onSave}) => {
  const [newId] = useState(() => uuid.v4());
  // The `{id, values}` of each attempt that the server may have stored.
  const [attempts, setAttempts] = useState([]);

  const sendAttempt = async (attempt, sendRequest) => {
    setAttempts([...attempts, attempt]);
    try {
      return await sendRequest();
    } catch (error) {
      // A refusal stores nothing.
      if (!isRetryableError(error)) {
        setAttempts(attempts);
      }
      throw error;
    }
  };

  const createRecord = async values => {
    const id = newId;
    const created = await sendAttempt({id, values}, () => onCreate(values, id));
    return attempts.every(attempt => isEqual(attempt.values, values))
      ? created
      : onSave(values, {id, version: created.version});
  };

  const sendCommand = values => {
    const repeated = attempts.find(attempt => isEqual(attempt.values, values));
    const id = repeated?.id ?? (attempts.length > 0 ? uuid.v4() : newId);
    return sendAttempt({id, values}, () => onSave(values, {id}));
  };

  const saveValues = (values, version) => {
    if (record) {
      return onSave(values, {id: record.id, version});
    }
    return onCreate ? createRecord(values) : sendCommand(values);
  };

  return {
    saveValues,
    recordId: record?.id ?? newId,
    mayBeCreated: attempts.length > 0,
  };
};

export default useSaveAttempts;
