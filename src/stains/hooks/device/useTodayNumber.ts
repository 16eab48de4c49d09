import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { getDayNumber, getMsUntilMidnight } from '@/helpers/date.helper';
import { useServices } from '@/stains/providers/ServicesProvider';

/** Returns getDayNumber of today. Updates at midnight while the calling page is focused. */
export function useTodayNumber(): number {
  const { clock } = useServices();
  const [todayNumber, setTodayNumber] = useState(() => getDayNumber(clock.getNow()));

  useFocusEffect(
    useCallback(() => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function refreshToday() {
        const now = clock.getNow();
        setTodayNumber(getDayNumber(now));
        clearTimeout(timeoutId);
        timeoutId = setTimeout(refreshToday, getMsUntilMidnight(now));
      }

      refreshToday();
      // The timeout does not run in the background, where the time zone can change too.
      const subscription = AppState.addEventListener('change', refreshToday);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    }, [clock])
  );

  return todayNumber;
}
