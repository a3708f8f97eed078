import HoursBar from './HoursBar';

/** The bar of a ReportRow. */
const EmployeeBar = ({row, maxSeconds}) => (
  <HoursBar
    baseSeconds={row.regularSeconds}
    extraSeconds={row.overtimeSeconds}
    markerSeconds={row.assignedSeconds}
    maxSeconds={maxSeconds}
  />
);

export default EmployeeBar;
