import partition from 'lodash-es/partition';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import useAction from '~hooks/useAction';
import useActionMenu from '~hooks/useActionMenu';
import {useDevice} from '~providers/DeviceProvider';
import {formatList} from '~utils/textFormat';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_PHOTO_COUNT = 10;

/**
 * Offers the camera, the photo library and the file browser. `onPick(files)`
 * receives LocalFiles, each with a new attachment `id`, and then owns them.
 * `refusal` is `{message, isPermission}` when the last pick was refused.
 */
const useAttachmentPicker = onPick => {
  const {documentPicker, fileStore, photoPicker} = useDevice();
  const openActionMenu = useActionMenu();
  const [refusal, setRefusal] = useState(null);

  const [pickFrom] = useAction(async (pickFiles, sourceName) => {
    setRefusal(null);
    const {status, files} = await pickFiles();
    if (status === 'denied') {
      setRefusal({
        isPermission: true,
        message: `Allow access to your ${sourceName} to attach from there.`,
      });
      return;
    }
    // Photos have no size: they are resized to well below the limit.
    const [oversizedFiles, acceptedFiles] = partition(
      files,
      ({size}) => size > MAX_FILE_BYTES,
    );
    if (oversizedFiles.length > 0) {
      const names = formatList(oversizedFiles.map(({name}) => name));
      setRefusal({message: `Files over 25 MB can’t be attached: ${names}.`});
      await Promise.all(oversizedFiles.map(({path}) => fileStore.remove(path)));
    }
    if (acceptedFiles.length > 0) {
      await onPick(acceptedFiles.map(file => ({...file, id: uuid.v4()})));
    }
  });

  const openSourceMenu = () =>
    openActionMenu({
      title: 'Add attachment',
      actions: [
        {
          label: 'Choose files',
          icon: Paperclip,
          onPress: () =>
            pickFrom(
              () => documentPicker.pickFiles({allowMultiple: true}),
              'files',
            ),
        },
        {
          label: 'Choose photos',
          icon: Images,
          onPress: () =>
            pickFrom(
              () => photoPicker.pickPhotos({limit: MAX_PHOTO_COUNT}),
              'photos',
            ),
        },
        {
          label: 'Take photo',
          icon: Camera,
          onPress: () => pickFrom(photoPicker.takePhoto, 'camera'),
        },
      ],
    });

  return {openSourceMenu, refusal};
};

export default useAttachmentPicker;
