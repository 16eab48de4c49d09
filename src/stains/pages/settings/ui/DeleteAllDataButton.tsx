import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useDeleteAllData } from '@/stains/hooks/cases/useDeleteAllData';

export function DeleteAllDataButton() {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  useAnnouncement(deleteMutation.isSuccess ? t('settings.deleted') : null);
  return (
    <>
      {deleteMutation.isSuccess ? (
        <Notice tone="success" icon="checkmark-circle-outline" text={t('settings.deleted')} />
      ) : (
        <ActionButton
          variant="danger"
          icon="trash-outline"
          label={t('settings.deleteAll')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('settings.deleteTitle')}
        text={t('settings.deleteText')}
        confirmLabel={t('settings.deleteConfirm')}
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
