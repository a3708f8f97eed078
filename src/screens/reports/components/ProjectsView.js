import {useNavigation} from '@react-navigation/native';
import {ListRow} from '~components';
import {useGetProjectReportQuery} from '~services/reportService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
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
      header={
        <>
          {viewPicker}
          {projects.length > 0 && (
            <ChartLegend
              baseLabel="Worked to date"
              extraLabel="Over estimate"
              markerLabel="Estimate"
            />
          )}
        </>
      }
      sections={[
        {key: 'projects', data: projects},
        {key: 'activities', title: 'Not on a project', data: activities},
      ]}
      keyExtractor={row => row.projectId ?? row.activity}
      empty={<NoTimeState />}
      renderItem={renderRow}
    />
  );
};

export default ProjectsView;
