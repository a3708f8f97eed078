import {useNavigation} from '@react-navigation/native';
import {Button, Group, ListRow} from '~components';
import {RECENT_UPDATE_COUNT} from '~domain/updates';
import UpdateCard from './UpdateCard';

/** The latest `updates` of `feed`, the params of the Updates screen, with a link to the rest. */
const RecentUpdates = ({updates, feed}) => {
  const navigation = useNavigation();

  if (updates.length === 0) {
    return (
      <Group>
        <ListRow
          title="No updates yet"
          subtitle="Add an update to share progress and photos with the crew and the office."
          subtitleLines={0}
        />
      </Group>
    );
  }
  return (
    <>
      {updates.slice(0, RECENT_UPDATE_COUNT).map(update => (
        <UpdateCard key={update.id} update={update} feed={feed} />
      ))}
      {updates.length >= RECENT_UPDATE_COUNT && (
        <Button
          variant="secondary"
          label="See all updates"
          onPress={() => navigation.navigate('Updates', feed)}
        />
      )}
    </>
  );
};

export default RecentUpdates;
