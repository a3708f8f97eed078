import {useNavigation} from '@react-navigation/native';
import {getLocalDate} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useSelectedDetail from '~hooks/useSelectedDetail';
import useToday from '~hooks/useToday';
import JobCard from './components/JobCard';

/** Returns what both job lists share: a day's section, and a job's row. */
const useJobListProps = () => {
  const navigation = useNavigation();
  const selected = useSelectedDetail();
  const {timeZone} = useCompany();
  const today = useToday();
  const {formatDay, formatRelativeDay} = useFormat();

  const buildSection = ({date, jobs}) => {
    const title = formatRelativeDay(date);
    const isNamedDay = title !== formatDay(date);
    const detail = isNamedDay && date !== today ? formatDay(date) : undefined;
    return {key: date, title, detail, data: jobs};
  };

  const renderJob = job => (
    <JobCard
      job={job}
      isToday={getLocalDate(job.start, timeZone) === today}
      isSelected={job.id === selected?.assignmentId}
      onPress={() => navigation.navigate('JobDetail', {assignmentId: job.id})}
    />
  );

  return {buildSection, renderJob};
};

export default useJobListProps;
