import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import {Badge, Icon, ListRow, Row, Stack, Text} from '~components';
import {needsReview} from '~domain/timeEntryRules';
import useFormat from '~hooks/useFormat';
import {formatDuration} from '~utils/numberFormat';
import {FLAGS, getTargetTitle, STATUS_BADGES} from '~utils/timeLabels';

const listRemarks = (entry, isUnsent) =>
  [
    ...(needsReview(entry) ? entry.flags : []).map(flag => ({
      icon: Flag,
      color: 'warning',
      text: FLAGS[flag].label,
    })),
    entry.source === 'admin_edit' && {
      icon: Pencil,
      color: 'textSecondary',
      text: `${entry.editedByName}: ${entry.editReason}`,
    },
    isUnsent && {
      icon: CloudOff,
      color: 'textSecondary',
      text: 'Waiting to sync',
    },
  ].filter(Boolean);

const renderRemark = ({icon, color, text}) => (
  <Row key={text} gap="xs">
    <Icon icon={icon} color={color} size={13} />
    <Stack fill>
      <Text variant="small" color={color} numberOfLines={2}>
        {text}
      </Text>
    </Stack>
  </Row>
);

/** One entry in a Group or a List: its times, `seconds`, status, flags and an admin's reason. */
const TimeEntryRow = ({entry, seconds, isUnsent, ...props}) => {
  const {formatTimeRange} = useFormat();
  const remarks = listRemarks(entry, isUnsent);

  return (
    <ListRow
      title={getTargetTitle(entry)}
      subtitle={formatTimeRange(entry.start, entry.end)}
      subtitleLines={2}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {formatDuration(seconds)}
          </Text>
          <Badge {...STATUS_BADGES[entry.status]} />
        </Stack>
      }
      {...props}>
      {remarks.length > 0 && remarks.map(renderRemark)}
    </ListRow>
  );
};

export default TimeEntryRow;
