import {useDispatch, useSelector} from 'react-redux';
import {
  appearanceChanged,
  selectAppearance,
} from '~redux/slices/preferencesSlice';

const useAppearance = () => {
  const dispatch = useDispatch();
  return {
    appearance: useSelector(selectAppearance),
    setAppearance: appearance => dispatch(appearanceChanged(appearance)),
  };
};

export default useAppearance;
