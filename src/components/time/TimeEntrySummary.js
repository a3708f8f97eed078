import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import {Badge, Banner, Card, Divider, Row, Text, ValueRow} from '~components';
import {needsReview} from '~domain/timeEntryRules';
import {countEntrySeconds} from '~domain/timesheet';
import useFormat from '~hooks/useFormat';
import useNow from '~hooks/useNow';
import {formatDuration} from '~utils/numberFormat';
import {FLAGS, SOURCE_LABELS, STATUS_BADGES} from '~utils/timeLabels';

/** An entry's figures, then an admin's reason and each flag in plain words. */
const TimeEntrySummary = ({entry}) => {
  const {formatDateTime} = useFormat();
  const seconds = countEntrySeconds(entry, useNow());

  return (
    <>
      <Card>
        <Row spread wrap>
          <Text variant="display">{formatDuration(seconds)}</Text>
          <Badge
            {...STATUS_BADGES[entry.deletedAt ? 'deleted' : entry.status]}
          />
        </Row>
        <Divider />
        <ValueRow label="Start" value={formatDateTime(entry.start)} />
        {Boolean(entry.end) && (
          <ValueRow label="End" value={formatDateTime(entry.end)} />
        )}
        <ValueRow label="Source" value={SOURCE_LABELS[entry.source]} />
        {Boolean(entry.note) && (
          <>
            <Divider />
            <Text selectable>{entry.note}</Text>
          </>
        )}
      </Card>
      {entry.source === 'admin_edit' && (
        <Banner
          icon={Pencil}
          message={`Changed by ${entry.editedByName}: ${entry.editReason}`}
        />
      )}
      {!entry.deletedAt &&
        entry.flags.map(flag => (
          <Banner
            key={flag}
            tone={needsReview(entry) ? 'warning' : 'neutral'}
            icon={Flag}
            message={FLAGS[flag].description}
          />
        ))}
    </>
  );
};

export default TimeEntrySummary;
