import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/components/hooks/usePalette';
import { StorageErrorMessage } from './StorageErrorMessage';

interface QueryFallbackProps {
  isError: boolean;
  /** False where an illustration would push the recovery buttons out of view. */
  isIllustrated?: boolean;
}

/** Shown in place of stored data that is still loading or could not be read. */
export function QueryFallback({ isError, isIllustrated = true }: QueryFallbackProps) {
  const { t } = useTranslation();
  const colors = usePalette();
  // A refetch clears isError. The message stays mounted, so that it can report a repeated failure.
  const [hasFailed, setHasFailed] = useState(isError);
  if (isError && !hasFailed) {
    setHasFailed(true);
  }
  if (hasFailed) {
    return <StorageErrorMessage isRefetching={!isError} isIllustrated={isIllustrated} />;
  }
  return (
    <View className="grow justify-center py-6">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    </View>
  );
}
