import { useNavigation } from '@react-navigation/native';
import type { TabParamList } from '@/navigation/routes';

/** Returns a function that closes every stacked page and shows a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
