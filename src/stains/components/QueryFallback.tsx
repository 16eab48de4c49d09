import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/components/hooks/usePalette';
import { StorageErrorMessage } from './StorageErrorMessage';

/** Shown in place of stored data that is still loading or could not be read. */
export function QueryFallback({ isError }: { isError: boolean }) {
  const { t } = useTranslation();
  const colors = usePalette();
  if (isError) {
    return <StorageErrorMessage />;
  }
  return (
    <View className="grow justify-center py-6">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    </View>
  );
}
