import {TextField} from '~components';

const ReasonField = props => (
  <TextField
    name="editReason"
    label="Reason"
    required="Give a reason. It is kept in the history."
    {...props}
  />
);

export default ReasonField;
