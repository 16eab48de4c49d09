import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';

/** The returned function is as stable as prefill, so that memoized rows do not re-render. */
export function useOpenEntry(prefill?: Partial<TriageDraft>): (stain: StainEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    stain => {
      Keyboard.dismiss();
      // navigate would replace the params of the entry that links to this one.
      navigation.dispatch(StackActions.push('Entry', { stainId: stain.id, prefill }));
    },
    [navigation, prefill]
  );
}
