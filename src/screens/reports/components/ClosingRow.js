import Share from 'lucide-react-native/icons/share';
import {IconButton, ListRow, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useShareDownload from '~hooks/useShareDownload';
import {buildClosingDownload} from '~services/reportService';
import {formatMoney} from '~utils/numberFormat';

/** One closing in a period's history, with the reopening that ended it. */
const ClosingRow = ({period, closing}) => {
  const {formatDate} = useFormat();
  const [shareFile, isExporting] = useShareDownload();
  const name =
    closing.number === 1 ? 'Payroll' : `Difference ${closing.number - 1}`;

  return (
    <ListRow
      title={`${name} · ${formatMoney(closing.payable, period.currency)}`}
      subtitle={`Closed ${formatDate(closing.closedAt)} by ${
        closing.closedByName
      }`}
      subtitleLines={0}
      trailingControl={
        <IconButton
          variant="tonal"
          icon={Share}
          label={`Export ${name} as CSV`}
          disabled={isExporting}
          onPress={() => shareFile(buildClosingDownload(period, closing))}
        />
      }>
      {closing.reopenedAt && (
        <Text variant="caption">
          {`Reopened ${formatDate(closing.reopenedAt)} by ${
            closing.reopenedByName
          }: “${closing.reopenReason}”`}
        </Text>
      )}
    </ListRow>
  );
};

export default ClosingRow;
