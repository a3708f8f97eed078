import {useNavigation} from '@react-navigation/native';
import {
  BottomSheet,
  Button,
  CallButton,
  Group,
  ListRow,
  Text,
} from '~components';
import useCompany from '~hooks/useCompany';
import useRole from '~hooks/useRole';

const NothingToSignSheet = ({projectId, close}) => {
  const navigation = useNavigation();
  const {phone} = useCompany();
  const {isOffice} = useRole();

  const openProject = () => {
    close();
    navigation.navigate('ProjectDetail', {projectId, part: 'activity'});
  };

  return (
    <BottomSheet
      title="Nothing to sign"
      footer={
        isOffice && <Button label="Open project" onPress={openProject} />
      }>
      <Text color="textSecondary">
        {isOffice
          ? 'Add a document to the project and send it for signature.'
          : 'Ask the office to send a document for signature. Once they have, and you have signal, tap Collect signature again.'}
      </Text>
      {!isOffice && Boolean(phone) && (
        <Group>
          <ListRow
            title="The office"
            subtitle={phone}
            trailingControl={
              <CallButton label="Call the office" phone={phone} />
            }
          />
        </Group>
      )}
    </BottomSheet>
  );
};

export default NothingToSignSheet;
