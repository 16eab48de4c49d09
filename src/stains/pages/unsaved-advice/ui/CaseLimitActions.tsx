import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { CASE_CLEANUP_COUNT } from '@/constants/limits';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useDeleteOldestClosedCases } from '@/stains/hooks/cases/useDeleteOldestClosedCases';

interface CaseLimitActionsProps {
  closedCount: number;
  onDeleted: () => void;
}

export function CaseLimitActions({ closedCount, onDeleted }: CaseLimitActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteOldestClosedCases(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {closedCount > 0 && (
        <ActionButton label={t('unsaved.deleteOld')} onPress={() => setIsConfirming(true)} />
      )}
      <ActionButton
        variant="plain"
        size="small"
        label={t('unsaved.openHistory')}
        onPress={() => navigation.navigate('StackedHistory')}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('unsaved.confirmTitle')}
        text={t('unsaved.confirmText')}
        confirmLabel={t('unsaved.confirm', { count: Math.min(closedCount, CASE_CLEANUP_COUNT) })}
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
