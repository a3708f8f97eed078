import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useSelector} from 'react-redux';
import {getLocalDate} from '~domain/localDate';
import {getJobTarget, getTargetKey} from '~domain/timers';
import useCompany from '~hooks/useCompany';
import usePagedQuery from '~hooks/usePagedQuery';
import usePicker from '~hooks/usePicker';
import useRole from '~hooks/useRole';
import useToday from '~hooks/useToday';
import {selectJobs} from '~redux/slices/jobsSlice';
import {useListWorkOrdersInfiniteQuery} from '~services/workOrderService';
import {joinDetails, matchesSearch} from '~utils/textFormat';
import {ACTIVITIES, getTargetTitle} from '~utils/timeLabels';

const ACTIVITY_TARGETS = Object.keys(ACTIVITIES).map(activity => ({activity}));

const toOption = target => ({
  value: getTargetKey(target),
  label: getTargetTitle(target),
  subtitle: target.projectName,
  icon: ACTIVITIES[target.activity]?.icon ?? Briefcase,
});

const toWorkOrderTarget = ({id, title, projectName}) => ({
  workOrderId: id,
  workOrderTitle: title,
  projectName,
});

/** Today's jobs, the activities, then the other jobs from the nearest. These need no connection. */
const useOwnTargets = () => {
  const {timeZone} = useCompany();
  const today = useToday();
  const jobs = useSelector(selectJobs);
  const todayJobs = jobs.filter(
    job => getLocalDate(job.start, timeZone) === today,
  );
  const nearestJobs = sortBy(jobs, job =>
    Math.abs(Date.parse(job.start) - Date.now()),
  );
  return [
    ...todayJobs.map(getJobTarget),
    ...ACTIVITY_TARGETS,
    ...nearestJobs.map(getJobTarget),
  ];
};

const useTargetSearch = search => {
  const canTrackAny = useRole().isOffice;
  const {items, currentData, loadMore, isLoadingMore} = usePagedQuery(
    useListWorkOrdersInfiniteQuery,
    {search, latestFirst: true},
    {skip: !canTrackAny},
  );
  const ownTargets = useOwnTargets().filter(target =>
    matchesSearch(
      joinDetails(getTargetTitle(target), target.projectName),
      search,
    ),
  );
  // Until this search has an answer, `items` are those of the previous one.
  const targets = currentData
    ? [...ownTargets, ...items.map(toWorkOrderTarget)]
    : ownTargets;
  return {data: uniqBy(targets, getTargetKey), loadMore, isLoadingMore};
};

/** Returns `pickTarget({title, value})`, which resolves to a work order or activity target, or undefined. */
const useTimeTargetPicker = () => {
  const openPicker = usePicker();

  return async ({title, value}) => {
    const option = await openPicker({
      title,
      value: value ? getTargetKey(value) : undefined,
      useSearchQuery: useTargetSearch,
      toOption,
    });
    return option?.item;
  };
};

export default useTimeTargetPicker;
