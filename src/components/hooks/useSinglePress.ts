import { useRef } from 'react';
import { DOUBLE_TAP_TIMEOUT_MS } from '../ui/TouchLockProvider';

/**
 * Returns a handler that drops the second tap of a double tap, which would undo a toggle. Unlike a
 * touch lock, it leaves the neighbouring controls usable.
 */
export function useSinglePress(onPress: () => void): () => void {
  const isThrottled = useRef(false);
  return () => {
    if (isThrottled.current) {
      return;
    }
    isThrottled.current = true;
    setTimeout(() => {
      isThrottled.current = false;
    }, DOUBLE_TAP_TIMEOUT_MS);
    onPress();
  };
}
