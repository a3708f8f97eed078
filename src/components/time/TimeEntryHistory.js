import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import {Group, ListRow, Text} from '~components';
import {getTargetKey} from '~domain/timers';
import useFormat from '~hooks/useFormat';
import {getTargetTitle} from '~utils/timeLabels';

const CHANGE_TYPES = {
  created: {icon: Plus, describe: name => `${name} added it`},
  edited: {icon: Pencil, describe: name => `${name} corrected it`},
  deleted: {
    icon: Trash,
    tone: 'danger',
    describe: name => `${name} deleted it`,
  },
  approved: {
    icon: Check,
    tone: 'success',
    describe: name => `${name} approved it`,
  },
  break_inserted: {
    icon: Coffee,
    describe: name => `${name} added an unpaid break`,
  },
  stopped: {icon: TimerOff, describe: name => `${name} stopped the timer`},
  synced: {icon: RefreshCw, describe: name => `${name}’s phone synced late`},
};

const describeDifferences = ({before, after}, format) => {
  const describeTimes = ({start, end}) =>
    end
      ? format.formatDateTimeRange(start, end)
      : `running since ${format.formatDateTime(start)}`;
  if (!before || !after) {
    return [
      `${after ? 'Set to' : 'Removed'}: ${describeTimes(after ?? before)}`,
    ];
  }
  const hasMoved = getTargetKey(before) !== getTargetKey(after);
  const hasNewTimes = before.start !== after.start || before.end !== after.end;
  return [
    hasMoved &&
      `Moved from ${getTargetTitle(before)} to ${getTargetTitle(after)}`,
    hasNewTimes && `Before: ${describeTimes(before)}`,
    hasNewTimes && `After: ${describeTimes(after)}`,
    before.note !== after.note && `Note: ${after.note || 'removed'}`,
  ].filter(Boolean);
};

/** The `changes` of an entry's history, newest first. */
const TimeEntryHistory = ({changes}) => {
  const format = useFormat();

  const renderChange = change => {
    const {icon, tone, describe} = CHANGE_TYPES[change.type];
    const lines = [
      ...describeDifferences(change, format),
      change.reason && `Reason: ${change.reason}`,
    ].filter(Boolean);
    return (
      <ListRow
        key={change.id}
        icon={icon}
        iconTone={tone}
        title={describe(change.changedByName)}
        subtitle={format.formatDateTime(change.changedAt)}>
        {lines.length > 0 &&
          lines.map(line => (
            <Text key={line} variant="caption" color="text">
              {line}
            </Text>
          ))}
      </ListRow>
    );
  };

  return changes.length > 0 ? (
    <Group>{[...changes].reverse().map(renderChange)}</Group>
  ) : (
    <Text variant="caption">Nothing has changed since it was recorded.</Text>
  );
};

export default TimeEntryHistory;
