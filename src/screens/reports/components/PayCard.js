import {Card, Divider, Row, Stack, Text, ValueRow} from '~components';
import useFormat from '~hooks/useFormat';
import {formatMoney} from '~utils/numberFormat';
import {formatExactHours} from '../reportText';
import EmployeeFigures from './EmployeeFigures';

const PayLine = ({label, amount, calculations}) => (
  <Row accessible align="flex-start" gap="md">
    <Stack fill gap="none">
      <Text>{label}</Text>
      {calculations.map(calculation => (
        <Text key={calculation} variant="caption">
          {calculation}
        </Text>
      ))}
    </Stack>
    <Text>{amount}</Text>
  </Row>
);

/** An employee's hours and, for an admin, the calculation of their pay. */
const PayCard = ({report: {summary, rates, currency}}) => {
  const {formatDate} = useFormat();

  const listCalculations = (secondsField, multiplierText) =>
    rates
      .filter(rate => rate[secondsField] > 0)
      .map(rate => {
        const hours = formatExactHours(rate[secondsField]);
        const hourlyRate = formatMoney(rate.hourlyRate, currency);
        const since = rates.length > 1 ? `, from ${formatDate(rate.from)}` : '';
        return `${hours} × ${hourlyRate}${multiplierText}${since}`;
      });

  return (
    <Card>
      <EmployeeFigures row={summary} />
      {rates && summary.workedSeconds > 0 && (
        <>
          <Divider />
          <PayLine
            label="Regular pay"
            amount={formatMoney(summary.regularPay, currency)}
            calculations={listCalculations('regularSeconds', '')}
          />
          {summary.overtimeSeconds > 0 && (
            <PayLine
              label="Overtime pay"
              amount={formatMoney(summary.overtimePay, currency)}
              calculations={listCalculations('overtimeSeconds', ' × 1.5')}
            />
          )}
          <Divider />
          <ValueRow
            isTotal
            label="Gross pay"
            value={formatMoney(summary.totalPay, currency)}
          />
        </>
      )}
    </Card>
  );
};

export default PayCard;
