import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';

const COMMON_STAIN_IDS = ['coffee', 'red_wine', 'blood', 'cooking_oil', 'grass'] as const;

export function CommonStains({ onSelect }: { onSelect: (stain: StainEntry) => void }) {
  const { t } = useTranslation();
  const content = useContent();
  const isCompact = useCompactLayout();
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      {COMMON_STAIN_IDS.map(stainId => {
        const stain = getStain(content, stainId);
        return (
          <AppPressable
            key={stainId}
            role="button"
            onPress={() => onSelect(stain)}
            className="items-center gap-1 active:opacity-70"
          >
            <FabricSwatch size={isCompact ? 48 : 60} blot={stain.blot} />
            <AppText size="label" weight="medium">
              {t(`home.commonStains.${stainId}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
