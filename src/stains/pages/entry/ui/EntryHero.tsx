import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { joinLabels } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { formatEstimate } from '@/stains/components/labels';
import { getStopTitle } from '@/stains/components/stop-labels';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageResult } from '@/stains/interfaces/triage.interface';

/** A longer title in the display size would break a word beside the swatch. */
const MAX_DISPLAY_TITLE_LENGTH = 11;

interface EntryHeroProps {
  stain: StainEntry;
  material: MaterialCode;
  result: TriageResult;
}

export function EntryHero({ stain, material, result }: EntryHeroProps) {
  const { t } = useTranslation();
  const title = stain.titles[useLanguage()];
  const isCompact = useCompactLayout();
  const subtitle =
    result.kind === 'guide'
      ? joinLabels([
          t('entry.stepCount', { count: result.guide.steps.length }),
          formatEstimate(t, result.guide),
        ])
      : getStopTitle(t, result.reason, stain);

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Overline
          color="lime"
          text={
            stain.stopCause ? t(`library.stopKinds.${stain.stopKind}`) : t(`causes.${stain.cause}`)
          }
        />
        <AppText
          role="heading"
          size={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          weight="bold"
          color="on-header"
        >
          {title}
        </AppText>
        <AppText size="secondary" color="on-header-muted">
          {subtitle}
        </AppText>
      </View>
      {!isCompact && (
        <View className="mr-1 mt-2 rotate-6">
          <FabricSwatch edge="pinked" size={96} material={material} blot={stain.blot} />
        </View>
      )}
    </View>
  );
}
