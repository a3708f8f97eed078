import {Badge, Group, ListRow, SectionHeader} from '~components';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import useToday from '~hooks/useToday';
import RateSheet from './RateSheet';

const RateHistory = ({employee}) => {
  const today = useToday();
  const openOverlay = useOverlay();
  const {formatFullDate, formatMoney} = useFormat();
  const newestFirst = [...employee.rates].reverse();
  const currentRate = newestFirst.find(
    ({effectiveDate}) => !effectiveDate || effectiveDate <= today,
  );

  const renderRate = rate => (
    <ListRow
      key={rate.effectiveDate ?? 'first'}
      title={`${formatMoney(rate.hourlyRate)} an hour`}
      subtitle={
        rate.effectiveDate
          ? `From ${formatFullDate(rate.effectiveDate)}`
          : 'Starting rate'
      }
      trailing={
        rate === currentRate && <Badge tone="success" label="Current" />
      }
    />
  );

  return (
    <>
      <SectionHeader
        title="Hourly rate"
        action={{
          label: currentRate ? 'Change rate' : 'Set rate',
          onPress: () => openOverlay(RateSheet, {employee}),
        }}
      />
      <Group>
        {currentRate ? (
          newestFirst.map(renderRate)
        ) : (
          <ListRow title="No rate yet" subtitle="Their hours show no pay." />
        )}
      </Group>
    </>
  );
};

export default RateHistory;
