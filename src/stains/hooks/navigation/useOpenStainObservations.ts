import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useOpenTriage } from './useOpenTriage';

/** Returns a function that opens the unknown-stain questions above Triage on a new draft. */
export function useOpenStainObservations(prefill?: Partial<TriageDraft>): () => void {
  const navigation = useNavigation();
  const openTriage = useOpenTriage();
  return () => {
    Keyboard.dismiss();
    openTriage({ prefill });
    navigation.navigate('StainObservations');
  };
}
