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
import useMe from '~hooks/useMe';

const NothingToSignSheet = ({projectId, close}) => {
  const navigation = useNavigation();
  const {phone} = useCompany();
  const isField = useMe().role === 'field';

  const openProject = () => {
    close();
    navigation.navigate('ProjectDetail', {projectId, part: 'activity'});
  };

  return (
    <BottomSheet
      title="Nothing to sign"
      footer={
        !isField && <Button label="Open project" onPress={openProject} />
      }>
      <Text color="textSecondary">
        {isField
          ? 'Ask the office to send a document for signature. It shows here as soon as your phone is online.'
          : 'Add a document to the project and send it for signature.'}
      </Text>
      {isField && Boolean(phone) && (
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
