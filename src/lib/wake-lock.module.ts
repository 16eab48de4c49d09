import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '@/interfaces/system.interface';

/**
 * Counts holders, because the native flag is a boolean and a page can acquire the lock before the
 * page that it replaces has released it.
 */
export function createScreenWakeLock(): ScreenWakeLock {
  let holderCount = 0;

  return {
    acquire() {
      holderCount += 1;
      activateKeepAwake();
    },
    release() {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    },
  };
}
