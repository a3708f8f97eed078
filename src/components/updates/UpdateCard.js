import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {
  Avatar,
  Card,
  IconText,
  LinkButton,
  Row,
  Stack,
  Text,
} from '~components';
import {listPhotos} from '~domain/updates';
import useFormat from '~hooks/useFormat';
import {formatCount} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import PhotoGrid from './PhotoGrid';
import UpdateMenu from './UpdateMenu';
import UploadStatus from './UploadStatus';

/** `feed` is the list's `{workOrderId?}`; a project's feed names each update's work order. `onOpenProject` adds a link to its project. */
const UpdateCard = ({update, feed, onOpenProject}) => {
  const {formatDateTime} = useFormat();
  const {authorName, text, actionId} = update;
  const photos = listPhotos(update);
  const missingPhotoCount = update.photoCount - photos.length;
  const time = formatDateTime(update.createdAt);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={authorName} size={36} />
        <Stack gap="none" fill>
          <Text variant="subheading" numberOfLines={2}>
            {authorName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(time, update.version > 1 && 'Edited')}
          </Text>
        </Stack>
        {!actionId && <UpdateMenu update={update} />}
      </Row>
      {onOpenProject && (
        <LinkButton
          icon={FolderKanban}
          label={update.projectName}
          onPress={onOpenProject}
        />
      )}
      {!feed.workOrderId && update.workOrderTitle && (
        <IconText icon={Briefcase}>{update.workOrderTitle}</IconText>
      )}
      {Boolean(text) && <Text selectable>{text}</Text>}
      <PhotoGrid photos={photos} caption={joinDetails(authorName, time)} />
      {missingPhotoCount > 0 && (
        <IconText icon={Clock}>
          {`${formatCount(missingPhotoCount, 'photo')} still to upload`}
        </IconText>
      )}
      {update.isUnsent && <UploadStatus actionId={actionId} />}
    </Card>
  );
};

export default UpdateCard;
