import {Divider, Stack, ValueRow} from '~components';
import useFormat from '~hooks/useFormat';

const QuoteTotals = ({totals}) => {
  const {formatMoney} = useFormat();

  return (
    <Stack gap="sm">
      <ValueRow label="Subtotal" value={formatMoney(totals.subtotal)} />
      <ValueRow label="Tax" value={formatMoney(totals.taxTotal)} />
      <Divider />
      <ValueRow isTotal label="Total" value={formatMoney(totals.total)} />
    </Stack>
  );
};

export default QuoteTotals;
