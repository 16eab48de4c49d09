import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';

/** The returned function is stable, so that memoized rows do not re-render. */
export function useOpenEntry(material?: MaterialCode): (stain: StainEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    stain => {
      Keyboard.dismiss();
      navigation.navigate('Entry', { stainId: stain.id, material });
    },
    [navigation, material]
  );
}
