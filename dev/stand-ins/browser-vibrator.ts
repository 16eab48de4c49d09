import type { Vibrator } from '@/interfaces/system.interface';

/** Shakes the page, because a desktop has no vibration motor. */
export const browserVibrator: Vibrator = {
  vibrate() {
    document.body.animate({ translate: ['0', '-3px', '0'] }, { duration: 100, iterations: 4 });
  },
};
