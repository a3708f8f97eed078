import {Dimensions} from 'react-native';
import {FONT_SCALE_KEY} from './storageKeys.json';

/** Reports the stored font scale to the app: react-native-web always reports 1. */
export function applyFontScale() {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  const setFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
