import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import useListSearch from '~hooks/useListSearch';
import {useGetProjectReportQuery} from '~services/reportService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import {matchesSearch} from '~utils/textFormat';
import {ACTIVITIES} from '~utils/timeLabels';
import {formatHours} from '../reportText';
import ChartLegend from './ChartLegend';
import NoTimeState from './NoTimeState';
import ProjectReportRow from './ProjectReportRow';
import ReportList from './ReportList';

const ProjectsView = ({dates, viewPicker}) => {
  const navigation = useNavigation();
  const query = withCurrentData(useGetProjectReportQuery(dates));
  const {projects = [], activities = []} = getQueryData(query) ?? {};
  const [search, searchField] = useListSearch(
    projects.length,
    'Search projects',
  );
  const matches = projects.filter(({name}) => matchesSearch(name, search));

  const renderRow = row =>
    row.projectId ? (
      <ProjectReportRow
        row={row}
        onPress={() =>
          navigation.navigate('ProjectDetail', {projectId: row.projectId})
        }
      />
    ) : (
      <ListRow
        title={ACTIVITIES[row.activity].label}
        icon={ACTIVITIES[row.activity].icon}
        value={formatHours(row.workedSeconds)}
      />
    );

  return (
    <ReportList
      query={query}
      search={search}
      header={
        <>
          {viewPicker}
          {searchField}
          {matches.length > 0 && (
            <ChartLegend
              baseLabel="Worked to date"
              extraLabel="Over estimate"
              markerLabel="Estimate"
            />
          )}
        </>
      }
      sections={[
        {key: 'projects', data: matches},
        {
          key: 'activities',
          title: 'Not on a project',
          data: search ? [] : activities,
        },
      ]}
      keyExtractor={row => row.projectId ?? row.activity}
      empty={<NoTimeState />}
      renderItem={renderRow}
    />
  );
};

export default ProjectsView;
