import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useCaseCount } from '@/stains/hooks/cases/useCaseCount';
import { useDeleteAllData } from '@/stains/hooks/cases/useDeleteAllData';
import { useResetDatabase } from '@/stains/hooks/cases/useResetDatabase';

export function DeleteAllDataButton() {
  const { t } = useTranslation();
  const { isError: isStorageError } = useCaseCount();
  const deleteRowsMutation = useDeleteAllData();
  const resetMutation = useResetDatabase();
  // Rows cannot be deleted from a database that cannot be read, so its file is deleted instead.
  const [needsReset, setNeedsReset] = useState(false);
  const deleteMutation = needsReset ? resetMutation : deleteRowsMutation;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  useAnnouncement(deleteMutation.isSuccess ? t('settings.deleted') : null);

  function openSheet() {
    setNeedsReset(isStorageError);
    setIsConfirming(true);
  }

  return (
    <>
      {deleteMutation.isSuccess ? (
        <Notice tone="success" icon="checkmark-circle-outline" text={t('settings.deleted')} />
      ) : (
        <ActionButton
          variant="danger"
          icon="trash-outline"
          label={t('settings.deleteAll')}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('settings.deleteTitle')}
        text={t('settings.deleteText')}
        confirmLabel={t('settings.deleteConfirm')}
        mutation={deleteMutation}
        errorText={t('common.deleteFailed')}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
