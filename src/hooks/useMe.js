import {useSelector} from 'react-redux';
import {selectMe} from '~redux/slices/sessionSlice';

/** Returns the cached Employee of the account; null before the first sign-in. */
const useMe = () => useSelector(selectMe);

export default useMe;
