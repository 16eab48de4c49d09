import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { IconDisc } from '@/components/common/IconDisc';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { useResetDatabase } from '@/stains/hooks/cases/useResetDatabase';
import { QUERY_KEYS } from '@/stains/hooks/query-keys';
import { ConfirmSheet } from './ConfirmSheet';
import { RetryReadButton } from './RetryReadButton';

interface StorageErrorMessageProps {
  isRefetching: boolean;
  isIllustrated: boolean;
}

export function StorageErrorMessage({ isRefetching, isIllustrated }: StorageErrorMessageProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const queryClient = useQueryClient();
  const resetMutation = useResetDatabase();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function refetchStoredData() {
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.cases });
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.favourites });
  }

  return (
    <IllustratedMessage
      illustration={
        isIllustrated && !isCompact && <IconDisc icon="file-tray-outline" tone="danger" />
      }
      title={t('errors.storageTitle')}
      text={t('errors.storageText')}
    >
      <RetryReadButton isRefetching={isRefetching} onRetry={refetchStoredData} />
      <ActionButton
        variant="plain"
        size="small"
        label={t('errors.reset')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('settings.deleteTitle')}
        text={t('errors.resetText')}
        confirmLabel={t('settings.deleteConfirm')}
        mutation={resetMutation}
        errorText={t('common.deleteFailed')}
        onConfirm={() => resetMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </IllustratedMessage>
  );
}
