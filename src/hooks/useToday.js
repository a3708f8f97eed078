import {getToday} from '~domain/localDate';
import useCompany from './useCompany';
import useNow from './useNow';

/** Returns today's date in the company's zone, and follows it past midnight. */
const useToday = () => getToday(useCompany().timeZone, useNow());

export default useToday;
