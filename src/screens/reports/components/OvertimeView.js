import orderBy from 'lodash-es/orderBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {EmptyState, ListRow} from '~components';
import useFormat from '~hooks/useFormat';
import useListSearch from '~hooks/useListSearch';
import {useGetOvertimeReportQuery} from '~services/reportService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import {matchesSearch} from '~utils/textFormat';
import {describeOvertime, formatHours} from '../reportText';
import ReportList from './ReportList';

const toSection = ({employeeId, name, overtimeSeconds, days}) => ({
  key: employeeId,
  title: name,
  detail: `${formatHours(overtimeSeconds)} overtime`,
  data: days.map(day => ({...day, id: day.date, employeeId})),
});

const OvertimeView = ({dates, viewPicker, onOpenEmployee}) => {
  const {formatDay} = useFormat();
  const query = withCurrentData(useGetOvertimeReportQuery(dates));
  const employees = getQueryData(query)?.employees ?? [];
  const [search, searchField] = useListSearch(
    employees.length,
    'Search people',
  );
  const matches = employees.filter(({name}) => matchesSearch(name, search));

  return (
    <ReportList
      query={query}
      search={search}
      header={
        <>
          {viewPicker}
          {searchField}
        </>
      }
      sections={orderBy(matches, 'overtimeSeconds', 'desc').map(toSection)}
      empty={
        <EmptyState
          icon={CircleCheck}
          title="No overtime on these dates"
          message="Days on which someone passes the daily or weekly limit are listed here."
        />
      }
      renderItem={day => (
        <ListRow
          hasChevron
          title={`${formatDay(day.date)} · ${formatHours(
            day.workedSeconds,
          )} worked`}
          subtitle={describeOvertime(day)}
          subtitleLines={0}
          value={formatHours(
            day.dailyOvertimeSeconds + day.weeklyOvertimeSeconds,
          )}
          onPress={() => onOpenEmployee(day.employeeId)}
        />
      )}
    />
  );
};

export default OvertimeView;
