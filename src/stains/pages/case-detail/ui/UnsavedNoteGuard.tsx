import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { NoteDraft } from '@/stains/hooks/cases/useNoteDraft';
import { UnsavedNoteSheet } from './UnsavedNoteSheet';

/** Saves the note before Back or the iOS swipe closes the page, and asks if it cannot be saved. */
export function UnsavedNoteGuard({ draft }: { draft: NoteDraft }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.isDirty, async ({ data }) => {
    if (await draft.saveText()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <UnsavedNoteSheet
      visible={blockedAction !== null}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
