import defaults from 'lodash-es/defaults';
import pick from 'lodash-es/pick';
import useQueuedForm from '~hooks/useQueuedForm';
import {buildSaveContactAction} from '~services/contactService';

const EMPTY_VALUES = {
  name: '',
  companyName: '',
  phone: '',
  email: '',
  address: '',
  type: 'client',
};

/** The form of `contact`, or of a new one that starts from `initialValues`. */
const useContactForm = ({contact, initialValues}) =>
  useQueuedForm({
    record: contact,
    toFormValues: record =>
      defaults(
        pick(record ?? initialValues, Object.keys(EMPTY_VALUES)),
        EMPTY_VALUES,
      ),
    buildAction: buildSaveContactAction,
  });

export default useContactForm;
