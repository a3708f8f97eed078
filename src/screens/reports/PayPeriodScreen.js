import {Screen} from '~components';
import useFormat from '~hooks/useFormat';
import usePayPeriod from '~hooks/usePayPeriod';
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
  const loadedPeriod = query.data?.period;

  return (
    <Screen
      title={TITLES_BY_STATUS[loadedPeriod?.status] ?? 'Pay period'}
      subtitle={
        loadedPeriod &&
        formatDateRange(loadedPeriod.from, loadedPeriod.to, {hasYear: true})
      }
      query={query}
      isScrollable={false}
      footer={({period, check}) =>
        period.status === 'closed' ? (
          <ClosedPeriodFooter period={period} />
        ) : (
          <OpenPeriodFooter
            period={period}
            check={check}
            onClose={closePeriod}
          />
        )
      }>
      {data => <PayPeriodList {...data} onRefresh={query.refetch} />}
    </Screen>
  );
};

export default PayPeriodScreen;
