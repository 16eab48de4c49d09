import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ConfirmSheet } from '@/stains/components/ConfirmSheet';
import { useDeleteCases } from '@/stains/hooks/cases/useDeleteCases';
import { useOldestFinalCaseIds } from '@/stains/hooks/cases/useOldestFinalCaseIds';

export function CaseLimitActions({ onDeleted }: { onDeleted: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useDeleteCases(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: oldestCaseIds = [] } = useOldestFinalCaseIds();
  // Fixed when the sheet opens, so that a repeated press names the same cases after a refetch.
  const [selectedCaseIds, setSelectedCaseIds] = useState<string[]>([]);

  function openSheet() {
    setSelectedCaseIds(oldestCaseIds);
    setIsConfirming(true);
  }

  return (
    <>
      {oldestCaseIds.length > 0 && (
        <ActionButton label={t('unsaved.deleteOld')} onPress={openSheet} />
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
        confirmLabel={t('unsaved.confirm', { count: selectedCaseIds.length })}
        mutation={deleteMutation}
        onConfirm={() => deleteMutation.mutate(selectedCaseIds)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
