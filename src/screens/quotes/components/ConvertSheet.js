import truncate from 'lodash-es/truncate';
import {FormSheet, TextField} from '~components';
import useSaveForm from '~hooks/useSaveForm';
import {useUpdateProjectMutation} from '~services/projectService';
import {useConvertQuoteMutation} from '~services/quoteService';

const MAX_DEFAULT_NAME_LENGTH = 60;

/** Names the project of an accepted quote, and closes with it. */
const ConvertSheet = ({quote}) => {
  const [convertQuote] = useConvertQuoteMutation();
  const [updateProject] = useUpdateProjectMutation();
  const form = useSaveForm({
    toFormValues: () => ({
      name: truncate(quote.lines[0].description, {
        length: MAX_DEFAULT_NAME_LENGTH,
        separator: ' ',
        omission: '',
      }),
    }),
    onCreate: ({name}, id) =>
      convertQuote({quoteId: quote.id, id, name}).unwrap(),
    onSave: ({name}, target) => updateProject({...target, name}).unwrap(),
  });

  return (
    <FormSheet
      title="Convert to project"
      subtitle={`A planned project for ${quote.contact.name}`}
      form={form}
      saveLabel="Create project"
      successMessage="Project created">
      <TextField
        name="name"
        label="Project name"
        required="Name the project."
        selectTextOnFocus
      />
    </FormSheet>
  );
};

export default ConvertSheet;
