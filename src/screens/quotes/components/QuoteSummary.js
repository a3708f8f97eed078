import {Badge, Card, ProgressBar, Row, Stack, Text} from '~components';
import {QUOTE_STATUSES} from '~domain/quotes';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~utils/textFormat';

const listSteps = ({status, projectId}) => [
  {label: 'Draft', isReached: true},
  {label: 'Sent', isReached: status !== 'draft'},
  status === 'declined'
    ? {label: 'Declined', isReached: true, color: 'danger'}
    : {label: 'Accepted', isReached: status === 'accepted'},
  {label: 'Project', isReached: Boolean(projectId)},
];

const QuoteSummary = ({quote}) => {
  const {formatDate, formatMoney} = useFormat();
  const {sentAt, answeredAt, revisionId, status} = quote;
  const answer = revisionId ? 'Revised' : QUOTE_STATUSES[status].label;
  const history = joinDetails(
    sentAt && `Sent ${formatDate(sentAt)}`,
    answeredAt && `${answer} ${formatDate(answeredAt)}`,
  );

  return (
    <Card gap="xs">
      <Row spread>
        <Text variant="caption">Total</Text>
        <Badge {...QUOTE_STATUSES[status]} />
      </Row>
      <Text variant="display" adjustsFontSizeToFit numberOfLines={1}>
        {formatMoney(quote.total)}
      </Text>
      {Boolean(history) && <Text variant="caption">{history}</Text>}
      {/* The badge gives a screen reader the same information. */}
      <Row aria-hidden gap="xs">
        {listSteps(quote).map(({label, isReached, color}) => (
          <Stack key={label} fill gap="xs">
            <ProgressBar value={Number(isReached)} color={color} />
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
};

export default QuoteSummary;
