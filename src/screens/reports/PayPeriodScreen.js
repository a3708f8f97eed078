import {Screen} from '~components';
import usePayPeriod from '~hooks/reports/usePayPeriod';
import useFormat from '~hooks/useFormat';
import ClosedPeriodFooter from './components/ClosedPeriodFooter';
import OpenPeriodFooter from './components/OpenPeriodFooter';
import PayPeriodList from './components/PayPeriodList';

const TITLES_BY_STATUS = {
  open: 'Review and close',
  closed: 'Closed period',
  reopened: 'Reopened period',
};

const PayPeriodScreen = ({route}) => {
  const {formatDateRange} = useFormat();
  const {query, closePeriod} = usePayPeriod(route.params.date);
  const {period, check} = query.data ?? {};

  return (
    <Screen
      title={TITLES_BY_STATUS[period?.status] ?? 'Pay period'}
      subtitle={
        period && formatDateRange(period.from, period.to, {hasYear: true})
      }
      query={query}
      isScrollable={false}
      footer={
        period?.status === 'closed' ? (
          <ClosedPeriodFooter
            period={period}
            hasLateChanges={check.totals.hasLateChanges}
          />
        ) : (
          <OpenPeriodFooter
            period={period}
            check={check}
            onClose={closePeriod}
          />
        )
      }>
      <PayPeriodList period={period} check={check} onRefresh={query.refetch} />
    </Screen>
  );
};

export default PayPeriodScreen;
