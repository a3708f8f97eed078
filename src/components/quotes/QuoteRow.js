import {StyleSheet} from 'react-native';
import {Badge, ListRow, Stack, Text} from '~components';
import {QUOTE_STATUSES} from '~domain/quotes';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~utils/textFormat';

const QuoteRow = ({quote, ...props}) => {
  const {formatDate, formatMoney} = useFormat();
  const date = quote.sentAt
    ? `Sent ${formatDate(quote.sentAt)}`
    : formatDate(quote.createdAt);

  return (
    <ListRow
      subtitle={joinDetails(quote.number, date)}
      subtitleLines={2}
      trailing={
        <Stack gap="xs" style={styles.trailing}>
          <Text variant="subheading">{formatMoney(quote.total)}</Text>
          <Badge {...QUOTE_STATUSES[quote.status]} />
        </Stack>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({trailing: {alignItems: 'flex-end'}});

export default QuoteRow;
