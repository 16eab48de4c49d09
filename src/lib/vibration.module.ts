import { Vibration } from 'react-native';
import type { Vibrator } from '@/interfaces/system.interface';

/** iOS ignores the duration and vibrates for about 400 ms. */
const VIBRATION_DURATION_MS = 800;

export const vibrator: Vibrator = {
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};
