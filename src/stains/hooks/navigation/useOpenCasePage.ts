import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from '@/navigation/routes';

/** CaseFlow and CaseDetail link to each other, so the link goes back if its target is directly below. */
export function useOpenCasePage(routeName: 'CaseFlow' | 'CaseDetail', caseId: string): () => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return () => {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    if (name === routeName && 'caseId' in params && params.caseId === caseId) {
      navigation.goBack();
    } else {
      navigation.navigate(routeName, { caseId });
    }
  };
}
