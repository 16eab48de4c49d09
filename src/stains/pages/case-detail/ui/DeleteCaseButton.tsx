import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useDeleteCase } from '@/stains/hooks/cases/useDeleteCase';

export function DeleteCaseButton({ caseId, onDeleted }: { caseId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteCase(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('caseDetail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('caseDetail.deleteTitle')}
        text={t('caseDetail.deleteText')}
        confirmLabel={t('caseDetail.deleteConfirm')}
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate(caseId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
