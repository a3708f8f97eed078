import isEqual from 'lodash-es/isEqual';
import {useDispatch} from 'react-redux';
import {submitAction} from '~redux/thunks/queue';
import useSaveForm from './useSaveForm';

/**
 * useSaveForm for a versioned record that can be saved offline. `buildAction(values, target)`
 * returns the queued action, whose payload is the result until the server answers.
 */
const useQueuedForm = ({record, toFormValues, buildAction}) => {
  const dispatch = useDispatch();

  return useSaveForm({
    record,
    toFormValues,
    onSave: async (values, target) => {
      // The server would keep the version, and the next queued edit would name a wrong one.
      if (record && isEqual(values, toFormValues(record))) {
        return record;
      }
      const action = buildAction(values, target);
      const {data} = await dispatch(submitAction(action));
      return data || action.payload;
    },
  });
};

export default useQueuedForm;
