import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

type TabNavigation = BottomTabNavigationProp<ParamListBase>;

/**
 * Calls listener when the tab of the focused page is pressed. React Navigation's useScrollToTop is
 * unsuitable: it ignores the reduce-motion setting and throws outside a navigator.
 */
export function useTabReselect(listener: () => void): void {
  const navigation = useContext(NavigationContext) as TabNavigation | undefined;
  useEffect(
    () =>
      navigation?.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          listener();
        }
      }),
    [navigation, listener]
  );
}
