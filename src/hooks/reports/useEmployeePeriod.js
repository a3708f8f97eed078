import {useGetEmployeeReportQuery} from '~services/reportService';
import {useListEmployeeTimeQuery} from '~services/timeReviewService';
import {combineQueries} from '~utils/combineQueries';

/** Returns the query of {report, entries, deletedEntries} for one employee's `dates`. */
const useEmployeePeriod = (employeeId, dates) => {
  const params = {employeeId, ...dates};
  return combineQueries({
    report: useGetEmployeeReportQuery(params),
    entries: useListEmployeeTimeQuery(params),
    deletedEntries: useListEmployeeTimeQuery({...params, deleted: true}),
  });
};

export default useEmployeePeriod;
