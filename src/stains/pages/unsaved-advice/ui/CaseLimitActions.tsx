import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { CASE_CLEANUP_COUNT } from '@/constants/limits';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useDeleteOldestFinalCases } from '@/stains/hooks/cases/useDeleteOldestFinalCases';

interface CaseLimitActionsProps {
  finalCount: number;
  onDeleted: () => void;
}

export function CaseLimitActions({ finalCount, onDeleted }: CaseLimitActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteOldestFinalCases(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {finalCount > 0 && (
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
        confirmLabel={t('unsaved.confirm', { count: Math.min(finalCount, CASE_CLEANUP_COUNT) })}
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
