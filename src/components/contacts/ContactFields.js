import {SegmentedField, TextField} from '~components';
import {CONTACT_TYPES} from '~domain/contacts';
import {MAX_TEXT_LENGTH} from '~domain/limits';
import DuplicateWarning from './DuplicateWarning';

const ContactFields = ({form, onOpenDuplicate}) => (
  <>
    <TextField
      name="name"
      label="Name"
      type="name"
      required="Enter a person’s or a company’s name."
    />
    <DuplicateWarning
      control={form.control}
      contactId={form.recordId}
      onOpen={onOpenDuplicate}
    />
    <TextField name="companyName" label="Company" type="name" />
    <TextField name="phone" label="Phone" type="phone" />
    <TextField name="email" label="Email" type="email" />
    <TextField
      name="address"
      label="Address"
      type="name"
      maxLength={MAX_TEXT_LENGTH}
    />
    <SegmentedField name="type" label="Type" options={CONTACT_TYPES} />
  </>
);

export default ContactFields;
