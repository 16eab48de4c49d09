import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * closeAndRun closes a sheet, then runs a callback that presents system UI. iOS would present that
 * UI from the closing sheet, so there the callback waits for handleDismiss, the sheet's onDismiss.
 */
export function useSheetDismissal(closeSheet: () => void) {
  const pendingCallbackRef = useRef<(() => void) | null>(null);

  function closeAndRun(callback: () => void) {
    closeSheet();
    if (Platform.OS === 'ios') {
      pendingCallbackRef.current = callback;
    } else {
      callback();
    }
  }

  function handleDismiss() {
    pendingCallbackRef.current?.();
    pendingCallbackRef.current = null;
  }

  return { closeAndRun, handleDismiss };
}
