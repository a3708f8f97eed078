import isEqual from 'lodash-es/isEqual';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import {isRetryableError} from '~services/apiError';

/**
 * Creates one record, with `newId`, over any number of attempts. One that got no
 * answer may have been stored, and the server then ignores the values of the
 * next. So `onUpdate` follows when they differ.
 */
const useCreateAttempts = (onCreate, onUpdate) => {
  const [newId] = useState(() => uuid.v4());
  // The values of each attempt that the server may have stored.
  const [attempts, setAttempts] = useState([]);

  const sendCreate = async values => {
    setAttempts([...attempts, values]);
    try {
      return await onCreate(values, newId);
    } catch (error) {
      // A refusal stores nothing.
      if (!isRetryableError(error)) {
        setAttempts(attempts);
      }
      throw error;
    }
  };

  const createRecord = async values => {
    const created = await sendCreate(values);
    return attempts.every(attempt => isEqual(attempt, values))
      ? created
      : onUpdate(values, {id: newId, version: created.version});
  };

  return {newId, createRecord, mayBeCreated: attempts.length > 0};
};

export default useCreateAttempts;
