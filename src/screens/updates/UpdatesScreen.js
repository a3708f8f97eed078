import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import {EmptyState, HeaderButton, PagedList, Screen} from '~components';
import UpdateCard from '~components/updates/UpdateCard';
import useUpdates from '~hooks/updates/useUpdates';

const UpdatesScreen = ({navigation, route}) => {
  const feed = route.params;
  const query = useUpdates(feed);
  const addUpdate = () => navigation.navigate('UpdateForm', feed);

  return (
    <Screen
      title="Updates"
      subtitle={feed.subject}
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="Add update"
          shortLabel="Add"
          onPress={addUpdate}
        />
      }
      isScrollable={false}>
      <PagedList
        query={query}
        isGrouped={false}
        empty={
          <EmptyState
            icon={MessageSquareText}
            title="No updates yet"
            action={{label: 'Add an update', onPress: addUpdate}}
          />
        }
        renderItem={update => <UpdateCard update={update} feed={feed} />}
      />
    </Screen>
  );
};

export default UpdatesScreen;
