import {useContext} from 'react';
import {SelectedDetailContext} from '~routes/routeContexts';

/** Returns the params of the detail that is open beside this list, or null. */
const useSelectedDetail = () => useContext(SelectedDetailContext);

export default useSelectedDetail;
