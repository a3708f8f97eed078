import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {
  Banner,
  Button,
  QueryState,
  Row,
  Screen,
  SectionHeader,
} from '~components';
import TimeEntryHistory from '~components/time/TimeEntryHistory';
import TimeEntrySummary from '~components/time/TimeEntrySummary';
import {findLockCode} from '~domain/timeEntryRules';
import useActiveTimer from '~hooks/time/useActiveTimer';
import useOwnTimeEntry from '~hooks/time/useOwnTimeEntry';
import useOverlay from '~hooks/useOverlay';
import {getErrorMessage} from '~utils/errorMessages';
import {getTargetTitle} from '~utils/timeLabels';
import DeleteEntrySheet from './components/DeleteEntrySheet';

const OwnTimeEntryScreen = ({navigation, route}) => {
  const {entryId} = route.params;
  const {query, historyQuery} = useOwnTimeEntry(entryId);
  const activeTimer = useActiveTimer();
  const openOverlay = useOverlay();

  const deleteEntry = async entry => {
    if (await openOverlay(DeleteEntrySheet, {entry})) {
      navigation.goBack();
    }
  };

  const renderFooter = entry => {
    const code = findLockCode(entry, activeTimer);
    return code ? (
      <Banner tone="neutral" icon={Lock} message={getErrorMessage({code})} />
    ) : (
      <Row align="stretch">
        <Button
          fill
          variant="danger"
          icon={Trash}
          label="Delete"
          onPress={() => deleteEntry(entry)}
        />
        <Button
          fill
          icon={Pencil}
          label="Correct"
          onPress={() => navigation.navigate('TimeEntryForm', {entryId})}
        />
      </Row>
    );
  };

  return (
    <Screen
      title={query.data ? getTargetTitle(query.data) : 'Time entry'}
      subtitle={query.data?.projectName}
      query={query}
      skeleton="cards"
      footer={renderFooter}>
      {entry => (
        <>
          <TimeEntrySummary entry={entry} />
          {historyQuery && (
            <>
              <SectionHeader title="History" />
              <QueryState query={historyQuery} isCompact>
                {({changes}) => <TimeEntryHistory changes={changes} />}
              </QueryState>
            </>
          )}
        </>
      )}
    </Screen>
  );
};

export default OwnTimeEntryScreen;
