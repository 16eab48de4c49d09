import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { DeleteCaseSheet } from '@/stains/components/DeleteCaseSheet';

export function DeleteCaseButton({ caseId, onDeleted }: { caseId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('caseDetail.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteCaseSheet
        visible={isConfirming}
        caseId={caseId}
        onDeleted={onDeleted}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
