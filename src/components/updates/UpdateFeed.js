import {useNavigation} from '@react-navigation/native';
import {QueryState, SectionHeader} from '~components';
import useUpdates from '~hooks/updates/useUpdates';
import RecentUpdates from './RecentUpdates';

/** The updates section of a project or, with `workOrderId`, of a work order. `subject` is its name. */
const UpdateFeed = ({projectId, workOrderId, subject}) => {
  const navigation = useNavigation();
  const feed = {projectId, workOrderId, subject};
  const query = useUpdates(feed);

  return (
    <>
      <SectionHeader
        title="Updates"
        action={{
          label: 'Add update',
          onPress: () => navigation.navigate('UpdateForm', feed),
        }}
      />
      <QueryState query={query} skeleton="cards" isCompact>
        <RecentUpdates updates={query.items} feed={feed} />
      </QueryState>
    </>
  );
};

export default UpdateFeed;
