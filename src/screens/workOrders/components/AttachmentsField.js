import noop from 'lodash-es/noop';
import X from 'lucide-react-native/icons/x';
import {AddRow, Field, Group, IconButton, ListRow, useField} from '~components';
import getFileIcon from '~components/workOrders/getFileIcon';
import useAttachmentPicker from '~hooks/workOrders/useAttachmentPicker';
import {useDevice} from '~providers/DeviceProvider';
import PickRefusal from './PickRefusal';

const FileRow = ({name, mimeType, onRemove}) => (
  <ListRow
    icon={getFileIcon(mimeType)}
    title={name}
    trailingControl={
      <IconButton icon={X} label={`Remove ${name}`} onPress={onRemove} />
    }
  />
);

/** Edits the form's `addedFiles` and `removedAttachmentIds` over the stored `attachments`. */
const AttachmentsField = ({attachments = []}) => {
  const {fileStore} = useDevice();
  const {field: added} = useField({name: 'addedFiles'});
  const {field: removed} = useField({name: 'removedAttachmentIds'});
  const {openSourceMenu, refusal} = useAttachmentPicker(files =>
    added.onChange([...added.value, ...files]),
  );

  const removeFile = file => {
    added.onChange(added.value.filter(({id}) => id !== file.id));
    fileStore.remove(file.path).catch(noop);
  };

  return (
    <Field
      label="Attachments"
      hint="Drawings, photos and other files, up to 25 MB each.">
      <Group>
        {attachments
          .filter(({id}) => !removed.value.includes(id))
          .map(({id, fileName, mimeType}) => (
            <FileRow
              key={id}
              name={fileName}
              mimeType={mimeType}
              onRemove={() => removed.onChange([...removed.value, id])}
            />
          ))}
        {added.value.map(file => (
          <FileRow
            key={file.id}
            name={file.name}
            mimeType={file.type}
            onRemove={() => removeFile(file)}
          />
        ))}
        <AddRow label="Add attachment" onPress={openSourceMenu} />
      </Group>
      <PickRefusal refusal={refusal} />
    </Field>
  );
};

export default AttachmentsField;
