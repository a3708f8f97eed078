import noop from 'lodash-es/noop';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useEffect, useState} from 'react';
import uuid from 'react-native-uuid';
import {
  ActionTile,
  Field,
  PermissionBanner,
  Row,
  Stack,
  useField,
} from '~components';
import PhotoGrid from '~components/updates/PhotoGrid';
import {MAX_PHOTO_COUNT} from '~domain/updates';
import useAction from '~hooks/useAction';
import {useDevice} from '~providers/DeviceProvider';

const DENIAL_MESSAGES = {
  camera: 'To take a photo, allow Crewsquare to use the camera.',
  library: 'To choose photos, allow Crewsquare to access them.',
};

/** A form field whose value is an array of `{id, file}`, with the files in the outbox. */
const PhotosField = ({name, onAdd, onPickingChange}) => {
  const {photoPicker, fileStore} = useDevice();
  const {field} = useField({name});
  const [deniedSource, setDeniedSource] = useState();
  const photos = field.value;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  const [addPhotos, isPicking] = useAction(async source => {
    const {status, files} = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos({limit: remainingCount}));
    setDeniedSource(status === 'denied' ? source : undefined);
    field.onChange([...photos, ...files.map(file => ({id: uuid.v4(), file}))]);
    onAdd();
  });

  useEffect(() => onPickingChange(isPicking), [isPicking, onPickingChange]);

  const removePhoto = photo => {
    field.onChange(photos.filter(({id}) => id !== photo.id));
    fileStore.remove(photo.file.path).catch(noop);
  };

  const isDisabled = isPicking || remainingCount === 0;
  return (
    <Field
      label="Photos"
      hint={
        photos.length > 0
          ? `${photos.length} of ${MAX_PHOTO_COUNT} photos`
          : `Up to ${MAX_PHOTO_COUNT}. With no signal, they upload later.`
      }>
      <Stack gap="md">
        {deniedSource && (
          <PermissionBanner message={DENIAL_MESSAGES[deniedSource]} />
        )}
        <Row gap="md">
          <ActionTile
            icon={Camera}
            label="Take photo"
            disabled={isDisabled}
            onPress={() => addPhotos('camera')}
          />
          <ActionTile
            icon={Images}
            label="Choose photos"
            disabled={isDisabled}
            onPress={() => addPhotos('library')}
          />
        </Row>
        <PhotoGrid photos={photos} onRemove={!isPicking && removePhoto} />
      </Stack>
    </Field>
  );
};

export default PhotosField;
