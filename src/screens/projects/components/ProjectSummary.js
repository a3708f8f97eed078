import {StyleSheet} from 'react-native';
import {Card, Row, Stack, Text} from '~components';
import HoursProgress from '~components/projects/HoursProgress';
import {getProjectBadge} from '~domain/projects';
import useFormat from '~hooks/useFormat';
import {spacing} from '~theme';
import {formatCount, formatDuration, formatNumber} from '~utils/numberFormat';

const formatQuoteShare = ({labourCost, quoteSubtotal}) =>
  Number(quoteSubtotal) > 0
    ? ` (${formatNumber(Math.round((100 * labourCost) / quoteSubtotal))}%)`
    : '';

const ProjectSummary = ({project}) => {
  const {formatMoney} = useFormat();
  const {summary, doneWorkOrderCount, workOrderCount} = project;
  const {labourCost, quoteSubtotal} = summary;
  const hasHours = summary.assignedSeconds + summary.workedSeconds > 0;

  return (
    <Card>
      <HoursProgress {...summary} badge={getProjectBadge(project)} />
      <Stack gap="none">
        <Row spread wrap gap="none" style={styles.row}>
          <Text variant="caption">
            {workOrderCount > 0
              ? `${doneWorkOrderCount} of ${formatCount(
                  workOrderCount,
                  'work order',
                )} done`
              : 'No work orders yet'}
          </Text>
          {hasHours && (
            <Text variant="caption">
              {formatDuration(summary.assignedSeconds)} assigned
            </Text>
          )}
        </Row>
        <Row spread wrap gap="none" style={styles.row}>
          {quoteSubtotal && (
            <Text variant="caption">
              Quoted {formatMoney(quoteSubtotal)} pre-tax
            </Text>
          )}
          {hasHours && labourCost && (
            <Text variant="caption">
              Labor {formatMoney(labourCost)}
              {formatQuoteShare(summary)}
            </Text>
          )}
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({row: {columnGap: spacing.sm}});

export default ProjectSummary;
