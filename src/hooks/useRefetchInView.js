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
  const isStale = useSelector(
    state => selectRefreshedAt(state, topic) > startedTimeStamp,
  );

  useEffect(() => {
    if (isFocused && isStale && !isFetching) {
      refetch();
    }
  }, [isFocused, isStale, isFetching, refetch]);
};

export default useRefetchInView;
