import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

/** Returns `[size, onLayout]` for a board, which is taken to fill the window until measured. */
const useBoardSize = () => {
  const {width, height} = useWindowDimensions();
  const [size, setSize] = useState({width, height});
  return [size, event => setSize(event.nativeEvent.layout)];
};

export default useBoardSize;
