import clamp from 'lodash-es/clamp';
import {useWindowDimensions} from 'react-native';

/** The boards have computed sizes, so their text grows only as far as they do. */
export const MAX_GRID_SCALE = 1.5;

const useGridScale = () =>
  clamp(useWindowDimensions().fontScale, 1, MAX_GRID_SCALE);

export default useGridScale;
