import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from '@/navigation/routes';

/**
 * Returns a function that opens routeName for caseId. CaseFlow and CaseDetail link to each other,
 * so it goes back instead when the previous route is that page.
 */
export function useOpenCasePage(routeName: 'CaseFlow' | 'CaseDetail', caseId: string): () => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return () => {
    const previousRoute = navigation.getState().routes.at(-2);
    const previousParams = previousRoute?.params ?? {};
    const isSameCase = 'caseId' in previousParams && previousParams.caseId === caseId;
    if (previousRoute?.name === routeName && isSameCase) {
      navigation.goBack();
    } else {
      navigation.navigate(routeName, { caseId });
    }
  };
}
