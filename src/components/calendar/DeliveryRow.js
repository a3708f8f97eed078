import {StyleSheet} from 'react-native';
import {Avatar, Badge, CallButton, ListRow, Row} from '~components';
import {getNoticeState} from '~domain/assignments';
import {hasEnded} from '~domain/jobs';
import {spacing} from '~theme';
import {getFirstName} from '~utils/textFormat';
import {ASSIGNMENT_STATES} from './assignmentStates';

const EXPLANATIONS = {
  unsent: 'It goes out when you’re back online.',
  pending: 'The notice is on its way to their phone.',
  delivered: 'On their phone, not acknowledged yet.',
  undelivered: 'Their phone hasn’t received the notice.',
};

/** The assigned employee, whether the notice reached them, and Call. */
const DeliveryRow = ({assignment, now}) => {
  const {employeeName, employeePhone, delivery} = assignment;
  const state = getNoticeState(assignment);
  const {label, tone, icon} = ASSIGNMENT_STATES[state];
  const isRelevant = !hasEnded(assignment, now);
  const emailNote = delivery === 'emailed' ? ' It was emailed instead.' : '';

  return (
    <ListRow
      leading={<Avatar name={employeeName} />}
      title={employeeName}
      subtitle={isRelevant && EXPLANATIONS[state]?.concat(emailNote)}
      subtitleLines={3}
      trailingControl={
        employeePhone !== '' && (
          <CallButton
            label={`Call ${getFirstName(employeeName)}`}
            phone={employeePhone}
          />
        )
      }>
      {isRelevant && (
        <Row style={styles.badge}>
          <Badge label={label} tone={tone} icon={icon} />
        </Row>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({badge: {marginTop: spacing.xs}});

export default DeliveryRow;
