import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { SwatchPair } from '@/stains/components/swatch/SwatchPair';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';

export function HomeHero() {
  const { t } = useTranslation();
  const openTriage = useOpenTriage();
  const isCompact = useCompactLayout();
  const { blot } = getStain(useContent(), 'red_wine');
  return (
    <View className={isCompact ? 'gap-2' : 'gap-3'}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-1">
          <AppText size="title" weight="bold" color="on-header">
            {t('home.title')}
          </AppText>
          {!isCompact && (
            <AppText size="secondary" color="on-header-muted">
              {t('home.subtitle')}
            </AppText>
          )}
        </View>
        {!isCompact && (
          <View className="mr-1 mt-2">
            <SwatchPair size={82} frontMaterial="cotton" backMaterial="denim" blot={blot} />
          </View>
        )}
      </View>
      <ActionButton
        variant="lime"
        size="large"
        icon="add-circle"
        label={t('common.newStain')}
        onPress={() => openTriage()}
      />
    </View>
  );
}
