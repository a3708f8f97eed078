import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import {
  ActionTile,
  Banner,
  BottomSheet,
  Button,
  QueryState,
  Row,
  SectionHeader,
} from '~components';
import TimeEntryHistory from '~components/time/TimeEntryHistory';
import TimeEntrySummary from '~components/time/TimeEntrySummary';
import {canApprove} from '~domain/employeePeriod';
import useApproveTime from '~hooks/reports/useApproveTime';
import useOverlay from '~hooks/useOverlay';
import useRole from '~hooks/useRole';
import {useGetTimeEntryHistoryQuery} from '~services/timeEntryService';
import {getErrorMessage} from '~utils/errorMessages';
import {joinDetails} from '~utils/textFormat';
import {getTargetTitle} from '~utils/timeLabels';
import BreakSheet from './BreakSheet';
import DeleteEntrySheet from './DeleteEntrySheet';
import EntryFormSheet from './EntryFormSheet';
import StopTimerSheet from './StopTimerSheet';

const CORRECTIONS = [
  {label: 'Edit', icon: Pencil, Sheet: EntryFormSheet},
  {label: 'Unpaid break', icon: Coffee, Sheet: BreakSheet},
  {label: 'Delete', icon: Trash, Sheet: DeleteEntrySheet},
];

/** One entry with its history and, for an admin, its approval and corrections. */
const EntrySheet = ({entry: listedEntry, entries, close}) => {
  const {isAdmin} = useRole();
  const openOverlay = useOverlay();
  const historyQuery = useGetTimeEntryHistoryQuery(listedEntry.id);
  const [approveEntries, isApproving] = useApproveTime();
  const loadedEntry = historyQuery.data?.entry;
  // A stored history can be older than the list.
  const entry =
    loadedEntry?.version >= listedEntry.version ? loadedEntry : listedEntry;
  const canCorrect = isAdmin && !entry.isLocked && !entry.deletedAt;
  const isRunning = entry.status === 'running';

  const openCorrection = Sheet => openOverlay(Sheet, {entry, entries});

  const approveAndClose = async () => {
    if (await approveEntries([entry])) {
      close();
    }
  };

  const mainAction = isRunning
    ? {
        icon: TimerOff,
        label: 'Stop timer',
        onPress: () => openCorrection(StopTimerSheet),
      }
    : canApprove(entry) && {
        icon: Check,
        label: 'Approve',
        isLoading: isApproving,
        onPress: approveAndClose,
      };

  return (
    <BottomSheet
      title={getTargetTitle(entry)}
      subtitle={joinDetails(entry.employeeName, entry.projectName)}
      footer={canCorrect && mainAction && <Button {...mainAction} />}>
      <TimeEntrySummary entry={entry} />
      {isAdmin && entry.isLocked && !entry.deletedAt && (
        <Banner
          tone="neutral"
          icon={Lock}
          message={getErrorMessage({code: 'period_closed'})}
        />
      )}
      {canCorrect && !isRunning && (
        <Row align="stretch">
          {CORRECTIONS.map(({Sheet, ...tile}) => (
            <ActionTile
              key={tile.label}
              {...tile}
              onPress={() => openCorrection(Sheet)}
            />
          ))}
        </Row>
      )}
      <SectionHeader title="History" />
      <QueryState isCompact query={historyQuery} skeleton="rows">
        {({changes}) => <TimeEntryHistory changes={changes} />}
      </QueryState>
    </BottomSheet>
  );
};

export default EntrySheet;
