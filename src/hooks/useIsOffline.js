import {useSelector} from 'react-redux';
import {selectIsOffline} from '~redux/slices/networkSlice';

/** Reports whether the device has no connection or the API does not answer. */
const useIsOffline = () => useSelector(selectIsOffline);

export default useIsOffline;
