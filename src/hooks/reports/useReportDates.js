import pick from 'lodash-es/pick';
import {useState} from 'react';
import {areSameDates, predictPayPeriod} from '~domain/reportDates';
import useCompany from '~hooks/useCompany';
import useToday from '~hooks/useToday';
import {useGetPayPeriodQuery} from '~services/payPeriodService';

const pickDates = source => pick(source, ['from', 'to']);

/**
 * Holds a report's dates: those of the route's `params` until the user chooses
 * others, and by default the current pay period. `payPeriod` is set once the
 * server has confirmed that the dates are exactly one.
 */
const useReportDates = params => {
  const company = useCompany();
  const today = useToday();
  const [choice, setChoice] = useState(null);
  const hasChoice = choice !== null && choice.params === params;
  const requestedDates = hasChoice ? choice.dates : params;
  const hasDates = Boolean(requestedDates?.from && requestedDates?.to);

  const date = hasDates ? requestedDates.from : today;
  const loadedPeriod = useGetPayPeriodQuery(date).currentData;
  const period = loadedPeriod ?? predictPayPeriod(date, company);
  const dates = pickDates(hasDates ? requestedDates : period);
  const setDates = newDates => setChoice({params, dates: newDates});

  return {
    dates,
    payPeriod: areSameDates(dates, period) ? loadedPeriod : undefined,
    /** Takes {from, to}, or null for the current pay period. */
    setDates,
    showPrevious: () => setDates(period.previous),
    showNext: () => setDates(period.next),
  };
};

export default useReportDates;
