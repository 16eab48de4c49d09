import { Dimensions } from 'react-native';

/** Emulates the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  // react-native-web creates a new window object with fontScale 1 on each resize.
  const overrideFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
}
