import max from 'lodash-es/max';
import partition from 'lodash-es/partition';
import useListSearch from '~hooks/useListSearch';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {useGetReportQuery} from '~services/reportService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import {matchesSearch} from '~utils/textFormat';
import EmployeeReportRow from './EmployeeReportRow';
import HoursChart, {HoursLegend} from './HoursChart';
import NoTimeState from './NoTimeState';
import ReportBanners from './ReportBanners';
import ReportList from './ReportList';
import ReportTiles from './ReportTiles';

// With more people, each bar moves into its row of the virtualized list.
const MAX_CHART_ROW_COUNT = 8;

const getBarSeconds = row => Math.max(row.workedSeconds, row.assignedSeconds);

const hasActivity = row =>
  getBarSeconds(row) > 0 ||
  row.runningEntryCount + row.unapprovedEntryCount > 0;

const PeopleView = ({dates, payPeriod, viewPicker, onOpenEmployee}) => {
  const query = withCurrentData(useGetReportQuery(dates));
  const selectedId = useSelectedDetail()?.employeeId;
  const report = getQueryData(query);
  const [search, searchField] = useListSearch(
    report?.employees.length,
    'Search people',
  );
  const [activeRows, idleRows] = partition(report?.employees, hasActivity);
  const isLarge = activeRows.length > MAX_CHART_ROW_COUNT;
  const maxSeconds = max(activeRows.map(getBarSeconds));
  const rows = [...activeRows, ...idleRows].filter(row =>
    matchesSearch(row.name, search),
  );

  const header = (
    <>
      {viewPicker}
      {/* A search hides the summary, so that its results are above the keyboard. */}
      {report && !search && (
        <>
          {activeRows.length > 0 && <ReportTiles {...report} />}
          <ReportBanners
            report={report}
            payPeriod={payPeriod}
            onOpenEmployee={onOpenEmployee}
          />
          {activeRows.length === 0 && <NoTimeState />}
          {activeRows.length > 0 && !isLarge && (
            <HoursChart
              rows={activeRows}
              maxSeconds={maxSeconds}
              onOpenEmployee={onOpenEmployee}
            />
          )}
        </>
      )}
      {searchField}
      {isLarge && <HoursLegend />}
    </>
  );

  return (
    <ReportList
      query={query}
      header={header}
      items={rows}
      keyExtractor={row => row.employeeId}
      search={search}
      renderItem={row => (
        <EmployeeReportRow
          row={row}
          currency={report.currency}
          maxSeconds={isLarge ? maxSeconds : 0}
          isSelected={row.employeeId === selectedId}
          onPress={() => onOpenEmployee(row.employeeId)}
        />
      )}
    />
  );
};

export default PeopleView;
