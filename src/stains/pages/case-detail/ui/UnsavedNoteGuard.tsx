import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import type { NoteDraft } from '@/stains/hooks/cases/useNoteDraft';

/** Saves the note before Back or the iOS swipe closes the page, and asks if it cannot be saved. */
export function UnsavedNoteGuard({ draft }: { draft: NoteDraft }) {
  const { t } = useTranslation();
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
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('note.unsavedTitle')}
      text={t('note.unsavedText')}
      confirmLabel={t('note.discard')}
      cancelLabel={t('note.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
