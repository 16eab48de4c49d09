import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useOpenTriage } from './useOpenTriage';

/** Returns a function that opens the unknown-stain questions above Triage on a new draft. */
export function useOpenStainObservations(): () => void {
  const navigation = useNavigation();
  const openTriage = useOpenTriage();
  return () => {
    Keyboard.dismiss();
    openTriage();
    navigation.navigate('StainObservations');
  };
}
