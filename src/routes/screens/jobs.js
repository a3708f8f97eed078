import useJobs from '~hooks/jobs/useJobs';
import EarlierJobsScreen from '~screens/jobs/EarlierJobsScreen';
import JobDetailScreen from '~screens/jobs/JobDetailScreen';
import JobEffects from '~screens/jobs/JobEffects';
import JobsScreen from '~screens/jobs/JobsScreen';
import {formatCount} from '~utils/numberFormat';

const useJobsSubtitle = () => {
  const jobCount = useJobs().todayJobs.length;
  return jobCount > 0
    ? `${formatCount(jobCount, 'job')} today`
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
    detailRoute: 'JobDetail',
    keepsTabBar: true,
  },
  {name: 'JobDetail', component: JobDetailScreen, path: 'jobs/:assignmentId'},
];
