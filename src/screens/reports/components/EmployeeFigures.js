import Figures from './Figures';

/** The four durations of a ReportRow. */
const EmployeeFigures = ({row}) => (
  <Figures
    secondsByLabel={{
      Assigned: row.assignedSeconds,
      Worked: row.workedSeconds,
      Regular: row.regularSeconds,
      Overtime: row.overtimeSeconds,
    }}
  />
);

export default EmployeeFigures;
