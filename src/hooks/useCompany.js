import {useSelector} from 'react-redux';
import {selectCompany} from '~redux/slices/sessionSlice';

/** Returns the cached Company of the account; null before the first sign-in. */
const useCompany = () => useSelector(selectCompany);

export default useCompany;
