import {useEffect, useState} from 'react';
import {Screen, SegmentedControl} from '~components';
import useReportDates from '~hooks/reports/useReportDates';
import useRole from '~hooks/useRole';
import useSelectedDetail from '~hooks/useSelectedDetail';
import DatesStepper from './components/DatesStepper';
import ExportButton from './components/ExportButton';
import OvertimeView from './components/OvertimeView';
import PeopleView from './components/PeopleView';
import ProjectsView from './components/ProjectsView';

const VIEWS = [
  {value: 'people', label: 'People', Component: PeopleView},
  {value: 'overtime', label: 'Overtime', Component: OvertimeView},
  {value: 'projects', label: 'Projects', Component: ProjectsView},
];

const ReportsScreen = ({navigation, route}) => {
  const {isAdmin} = useRole();
  const reportDates = useReportDates(route.params);
  const {dates, payPeriod} = reportDates;
  const [view, setView] = useState(VIEWS[0].value);
  const {Component} = VIEWS.find(({value}) => value === view);

  // On a tablet, the employee beside the list follows its dates.
  const selectedId = useSelectedDetail()?.employeeId;
  const {from, to} = dates;
  useEffect(() => {
    if (selectedId) {
      navigation.navigate('EmployeePeriod', {employeeId: selectedId, from, to});
    }
  }, [from, navigation, selectedId, to]);

  return (
    <Screen
      title="Reports"
      subtitle={isAdmin ? 'Hours and pay' : 'Hours and overtime'}
      actions={<ExportButton dates={dates} payPeriod={payPeriod} />}
      headerContent={<DatesStepper {...reportDates} />}
      isScrollable={false}>
      <Component
        dates={dates}
        payPeriod={payPeriod}
        viewPicker={
          <SegmentedControl
            label="Report"
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        }
        onOpenEmployee={employeeId =>
          navigation.navigate('EmployeePeriod', {employeeId, ...dates})
        }
      />
    </Screen>
  );
};

export default ReportsScreen;
