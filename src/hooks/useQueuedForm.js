import isEmpty from 'lodash-es/isEmpty';
import pickBy from 'lodash-es/pickBy';
import {useDispatch} from 'react-redux';
import {submitAction} from '~redux/thunks/queue';
import useSaveForm from './useSaveForm';

/**
 * useSaveForm for a versioned record that can be saved offline.
 * `buildAction(values, {id, version, changes})` returns the queued action, whose
 * payload is the result until the server answers. `changes` has the edited fields.
 */
const useQueuedForm = ({record, toFormValues, buildAction}) => {
  const dispatch = useDispatch();

  const saveValues = async (values, target) => {
    const {defaultValues} = form.formState;
    const changes = pickBy(
      values,
      (value, name) => value !== defaultValues[name],
    );
    // The server would keep the version, and the next queued edit would name a wrong one.
    if (record && isEmpty(changes)) {
      return record;
    }
    const action = buildAction(values, {...target, changes});
    const {data} = await dispatch(submitAction(action));
    return data || action.payload;
  };

  const form = useSaveForm({
    record,
    toFormValues,
    onCreate: (values, id) => saveValues(values, {id}),
    onSave: saveValues,
  });

  return form;
};

export default useQueuedForm;
