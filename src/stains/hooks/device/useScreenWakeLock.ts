import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/stains/providers/ServicesProvider';

/** Keeps the display on while the calling page is focused. */
export function useScreenWakeLock(): void {
  const { screenWakeLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      screenWakeLock.acquire();
      return () => screenWakeLock.release();
    }, [screenWakeLock])
  );
}
