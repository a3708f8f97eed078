import uuid from 'react-native-uuid';
import {
  useClosePayPeriodMutation,
  useGetCloseCheckQuery,
  useGetPayPeriodQuery,
} from '~services/payPeriodService';
import {combineQueries} from '~utils/combineQueries';

/** Returns the query of {period, check} for the pay period that contains `date`, and `closePeriod(check)`. */
const usePayPeriod = date => {
  const query = combineQueries({
    period: useGetPayPeriodQuery(date),
    check: useGetCloseCheckQuery(date),
  });
  const [closePayPeriod] = useClosePayPeriodMutation();

  const closePeriod = ({from, to, payable}) =>
    closePayPeriod({
      id: uuid.v4(),
      from,
      to,
      expectedPayable: payable,
    }).unwrap();

  return {query, closePeriod};
};

export default usePayPeriod;
