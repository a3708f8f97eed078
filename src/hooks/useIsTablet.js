import {useWindowDimensions} from 'react-native';
import {breakpoints} from '~theme';

const useIsTablet = () => useWindowDimensions().width >= breakpoints.tablet;

export default useIsTablet;
