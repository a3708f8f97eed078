import useJobs from '~hooks/jobs/useJobs';
import EarlierJobsScreen from '~screens/jobs/EarlierJobsScreen';
import JobDetailScreen from '~screens/jobs/JobDetailScreen';
import JobEffects from '~screens/jobs/JobEffects';
import JobsScreen from '~screens/jobs/JobsScreen';
import {formatCount} from '~utils/numberFormat';

const useJobsSubtitle = () => {
  const {query, todayJobs} = useJobs();
  if (!query.data) {
    return 'Your assigned work';
  }
  return todayJobs.length > 0
    ? `${formatCount(todayJobs.length, 'job')} today`
    : 'No jobs today';
};

export default [
  {
    name: 'Jobs',
    component: JobsScreen,
    path: 'jobs',
    detailRoute: 'JobDetail',
    useSubtitle: useJobsSubtitle,
    Effects: JobEffects,
  },
  {
    name: 'EarlierJobs',
    component: EarlierJobsScreen,
    path: 'earlier-jobs',
    tab: 'Jobs',
    detailRoute: 'JobDetail',
    keepsTabBar: true,
  },
  {
    name: 'JobDetail',
    component: JobDetailScreen,
    path: 'jobs/:assignmentId',
    tab: 'Jobs',
  },
];
