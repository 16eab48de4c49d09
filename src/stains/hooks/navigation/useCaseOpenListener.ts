import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootStackParamList } from '@/navigation/routes';

/** For a tab page: calls onCaseOpen when CaseFlow opens above the tabs, as it does for a new case. */
export function useCaseOpenListener(onCaseOpen: () => void): void {
  const rootNavigation = useNavigation().getParent<NavigationProp<RootStackParamList>>();
  useEffect(
    () =>
      rootNavigation.addListener('state', ({ data }) => {
        if (data.state.routes.at(-1)?.name === 'CaseFlow') {
          onCaseOpen();
        }
      }),
    [rootNavigation, onCaseOpen]
  );
}
