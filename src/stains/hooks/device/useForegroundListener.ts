import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Android also calls listener after each picker or permission dialog, so it must be idempotent. */
export function useForegroundListener(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
