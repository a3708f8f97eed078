import {useMemo} from 'react';
import {createDateFormatters} from '~utils/dateFormat';
import {formatMoney} from '~utils/numberFormat';
import useCompany from './useCompany';

/** Returns the date and money formatters, bound to the company's zone and currency. */
const useFormat = () => {
  const {timeZone, currency} = useCompany();

  return useMemo(
    () => ({
      ...createDateFormatters(timeZone),
      formatMoney: (amount, options) => formatMoney(amount, currency, options),
    }),
    [timeZone, currency],
  );
};

export default useFormat;
