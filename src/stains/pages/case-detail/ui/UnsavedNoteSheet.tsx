import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import type { SheetControlProps } from '@/stains/components/Sheet';

export function UnsavedNoteSheet({
  onDiscard,
  ...sheetProps
}: SheetControlProps & { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('note.unsavedTitle')}
      text={t('note.unsavedText')}
      confirmLabel={t('note.discard')}
      cancelLabel={t('note.keepEditing')}
      onConfirm={onDiscard}
    />
  );
}
