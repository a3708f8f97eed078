import get from 'lodash-es/get';
import isEmpty from 'lodash-es/isEmpty';
import mapValues from 'lodash-es/mapValues';
import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {isConnectionError} from '~services/apiError';
import {getErrorMessage, getFieldErrorMessage} from '~utils/errorMessages';
import useCommandId from './useCommandId';
import useCreateAttempts from './useCreateAttempts';
import useExclusiveTask from './useExclusiveTask';

const MESSAGES = {
  invalidFields: 'Check the marked fields.',
  offline: 'Saving this needs a connection. What you typed is still here.',
  signedOut: 'You were signed out before this was saved. Save it again.',
  staleVersion:
    'Someone else changed this while you were editing. Your edits are still here: check the other fields, then save again.',
};

const getFailureMessage = error => {
  // The user reads this only after signing in again.
  if (error.status === 401) {
    return MESSAGES.signedOut;
  }
  return isConnectionError(error) ? MESSAGES.offline : getErrorMessage(error);
};

const trimStrings = values =>
  mapValues(values, value =>
    typeof value === 'string' ? value.trim() : value,
  );

/** Returns the [form field, message] pairs of `error` that `values` has a field for. */
const listFieldErrors = (error, values, fieldNames) => {
  const pairs = fieldNames[error.code]
    ? [[fieldNames[error.code], getErrorMessage(error)]]
    : (error.errors ?? []).map(fieldError => [
        fieldNames[fieldError.field] ?? fieldError.field,
        getFieldErrorMessage(fieldError),
      ]);
  return pairs.filter(([name]) => get(values, name) !== undefined);
};

/**
 * react-hook-form's useForm with saving, for FormScreen and FormSheet.
 *
 * @param {object} options
 * @param {object} [options.record] The record to edit, once loaded; none for a new one.
 * @param {(record?: object) => object} options.toFormValues
 * @param {(values: object, id: string) => Promise<object>} [options.onCreate]
 *   Creates the record when there is none, and resolves with it.
 * @param {(values: object, target: {id: string, version?: number}) => Promise} options.onSave
 *   Updates the record. With no record and no `onCreate` it sends a command, whose
 *   `id` stays the same when the same values are retried. Throws an ApiError on
 *   failure, or returns false to stay on the form.
 * @param {(result: object, values: object) => Promise} [options.afterSave] Work that is part of the save, after either.
 * @param {Record<string, string>} [options.fieldNames] Form fields by server field or error code.
 */
const useSaveForm = ({
  record,
  toFormValues,
  onCreate,
  onSave,
  afterSave,
  fieldNames = {},
}) => {
  const form = useForm({defaultValues: toFormValues(record)});
  const {dirtyFields, errors, isDirty, isSubmitted} = form.formState;
  const {newId, createRecord, mayBeCreated} = useCreateAttempts(
    onCreate,
    onSave,
  );
  const sendWithId = useCommandId();
  const [failureMessage, setFailureMessage] = useState(null);
  // The version that the user's edits started from, not the latest one loaded.
  const versionRef = useRef(record?.version);
  const loadedIdRef = useRef(record?.id);

  const followRecord = useEffectEvent(() => {
    const isCurrent =
      record?.id === loadedIdRef.current &&
      record?.version === versionRef.current;
    if (record && !isCurrent && !isDirty) {
      versionRef.current = record.version;
      loadedIdRef.current = record.id;
      form.reset(toFormValues(record));
    }
  });
  useLayoutEffect(() => followRecord(), [record?.id, record?.version]);

  const mergeCurrentRecord = current => {
    const editedValues = mapValues(dirtyFields, (_, name) =>
      form.getValues(name),
    );
    const currentValues = toFormValues(current);
    versionRef.current = current.version;
    form.reset(currentValues);
    form.reset({...currentValues, ...editedValues}, {keepDefaultValues: true});
  };

  const showFailure = error => {
    if (error.code === 'stale_version' && error.current) {
      mergeCurrentRecord(error.current);
      setFailureMessage(MESSAGES.staleVersion);
      return;
    }
    const fieldErrors = listFieldErrors(error, form.getValues(), fieldNames);
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
    if (fieldErrors.length === 0) {
      setFailureMessage(getFailureMessage(error));
    }
  };

  const saveValues = values => {
    if (record) {
      return onSave(values, {id: record.id, version: versionRef.current});
    }
    return onCreate
      ? createRecord(values)
      : sendWithId(values, id => onSave(values, {id}));
  };

  const [saveForm, isSaving] = useExclusiveTask(async () => {
    setFailureMessage(null);
    let outcome;
    await form.handleSubmit(async values => {
      const result = await saveValues(trimStrings(values));
      if (result !== false) {
        await afterSave?.(result, values);
        outcome = {result};
      }
    })();
    if (outcome) {
      versionRef.current = outcome.result?.version ?? versionRef.current;
      form.reset(form.getValues());
    }
    return outcome;
  }, showFailure);

  const hasInvalidFields = isSubmitted && !isEmpty(errors);
  return {
    ...form,
    recordId: record?.id ?? newId,
    /** Disables the fields that `onSave` could not change in the new record. */
    mayBeCreated,
    isDirty,
    isSaving,
    /** Resolves to {result} once saved, and otherwise to undefined. */
    saveForm,
    errorMessage:
      failureMessage ?? (hasInvalidFields ? MESSAGES.invalidFields : null),
  };
};

export default useSaveForm;
