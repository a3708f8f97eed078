import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectRefreshedAt} from '~redux/slices/topicsSlice';

/**
 * Refetches `query` after a change to `topic`, once its screen is in view. A
 * large query uses it for a busy topic, which it then leaves out of its tags.
 */
const useRefetchInView = ({startedTimeStamp, isFetching, refetch}, topic) => {
  const isFocused = useIsFocused();
  const isStale = useSelector(state => {
    const refreshedAt = selectRefreshedAt(state, topic);
    // After the clock is set back, no refetch could start later than `refreshedAt`.
    return refreshedAt > startedTimeStamp && refreshedAt <= Date.now();
  });

  useEffect(() => {
    if (isFocused && isStale && !isFetching) {
      refetch();
    }
  }, [isFocused, isStale, isFetching, refetch]);
};

export default useRefetchInView;
