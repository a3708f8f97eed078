import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Signature from 'lucide-react-native/icons/signature';
import {ActionTile, Row} from '~components';
import {canSign} from '~domain/documents';
import {getJobFeed} from '~domain/updates';
import useDocumentOverlay from '~hooks/documents/useDocumentOverlay';
import useOverlay from '~hooks/useOverlay';
import usePicker from '~hooks/usePicker';
import NothingToSignSheet from './NothingToSignSheet';

/** Job Detail's "Add update" and "Collect signature". */
const JobActionTiles = ({job}) => {
  const navigation = useNavigation();
  const openPicker = usePicker();
  const openOverlay = useOverlay();
  const projectId = job.project.id;
  const documents = useDocumentOverlay(job.documents, projectId);

  const collectSignature = async () => {
    const options = documents
      .filter(canSign)
      .map(({id, title}) => ({value: id, label: title}));
    if (options.length === 0) {
      openOverlay(NothingToSignSheet, {projectId});
      return;
    }
    const option =
      options.length === 1
        ? options[0]
        : await openPicker({title: 'Which document?', options});
    if (option) {
      navigation.navigate('Signature', {documentId: option.value});
    }
  };

  return (
    <Row gap="md">
      <ActionTile
        icon={Camera}
        label="Add update"
        onPress={() => navigation.navigate('UpdateForm', getJobFeed(job))}
      />
      <ActionTile
        icon={Signature}
        label="Collect signature"
        onPress={collectSignature}
      />
    </Row>
  );
};

export default JobActionTiles;
