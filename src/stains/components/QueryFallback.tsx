import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { IconDisc } from '@/components/common/IconDisc';
import { usePalette } from '@/components/hooks/usePalette';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { QUERY_KEYS } from '@/stains/hooks/query-keys';

/** Shown in place of stored data that is still loading or could not be read. */
export function QueryFallback({ isError }: { isError: boolean }) {
  const { t } = useTranslation();
  const colors = usePalette();
  const queryClient = useQueryClient();

  function refetchStoredData() {
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.cases });
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.favourites });
  }

  if (!isError) {
    return (
      <View className="grow justify-center py-6">
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      </View>
    );
  }
  return (
    <IllustratedMessage
      illustration={<IconDisc icon="file-tray-outline" tone="danger" />}
      title={t('errors.storageTitle')}
      text={t('errors.storageText')}
    >
      <ActionButton label={t('common.retry')} onPress={refetchStoredData} />
    </IllustratedMessage>
  );
}
