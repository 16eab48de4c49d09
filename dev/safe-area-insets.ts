import type { EdgeInsets } from 'react-native-safe-area-context';

/** Shorter phones have a plain status bar and no home indicator. */
const MIN_NOTCHED_PHONE_HEIGHT = 680;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

export function getSafeAreaInsets(windowHeight: number): EdgeInsets {
  return windowHeight < MIN_NOTCHED_PHONE_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
}
