import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While isEnabled and the page is focused, Android's Back calls onBack instead of leaving it. */
export function useSystemBack(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
        return () => subscription.remove();
      }
    }, [isEnabled, onBack])
  );
}
