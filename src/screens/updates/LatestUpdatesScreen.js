import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {EmptyState, PagedList, Screen} from '~components';
import UpdateCard from '~components/updates/UpdateCard';
import usePagedQuery from '~hooks/usePagedQuery';
import {useListUpdatesInfiniteQuery} from '~services/updateService';

const COMPANY_FEED = {};

/** The updates of every project, newest first. */
const LatestUpdatesScreen = ({navigation}) => {
  const query = usePagedQuery(useListUpdatesInfiniteQuery, COMPANY_FEED);

  const openProject = ({projectId}) =>
    navigation.navigate('ProjectDetail', {projectId, part: 'activity'});

  return (
    <Screen title="Updates" subtitle="From every project" isScrollable={false}>
      <PagedList
        query={query}
        isGrouped={false}
        empty={
          <EmptyState
            icon={MessageSquareText}
            title="No updates yet"
            message="Notes and photos that your crew posts from a job show up here."
          />
        }
        renderItem={update => (
          <UpdateCard
            update={update}
            feed={COMPANY_FEED}
            onOpenProject={() => openProject(update)}
          />
        )}
      />
    </Screen>
  );
};

export default LatestUpdatesScreen;
