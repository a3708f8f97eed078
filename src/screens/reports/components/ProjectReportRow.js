import {formatHours} from '../reportText';
import Figures from './Figures';
import HoursBar from './HoursBar';
import SummaryRow from './SummaryRow';

const ProjectReportRow = ({row, onPress}) => {
  const {estimatedSeconds, totalWorkedSeconds} = row;
  const excessSeconds =
    estimatedSeconds > 0
      ? Math.max(totalWorkedSeconds - estimatedSeconds, 0)
      : 0;

  return (
    <SummaryRow
      title={row.name}
      subtitle={
        excessSeconds > 0 && `${formatHours(excessSeconds)} over the estimate`
      }
      subtitleColor="warning"
      onPress={onPress}>
      <HoursBar
        baseSeconds={totalWorkedSeconds - excessSeconds}
        extraSeconds={excessSeconds}
        markerSeconds={estimatedSeconds}
        maxSeconds={Math.max(estimatedSeconds, totalWorkedSeconds)}
      />
      <Figures
        secondsByLabel={{
          Estimated: estimatedSeconds,
          Assigned: row.assignedSeconds,
          Worked: row.workedSeconds,
          'To date': totalWorkedSeconds,
        }}
      />
    </SummaryRow>
  );
};

export default ProjectReportRow;
