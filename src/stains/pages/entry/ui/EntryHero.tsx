import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { joinLabels } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { StopKindPill } from '@/stains/components/StopKindPill';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type {
  MaterialChoice,
  TriageDraft,
  TriageResult,
} from '@/stains/interfaces/triage.interface';
import { countPlannedSteps } from '@/stains/rules/guide-steps.rule';
import { formatEstimate } from '@/stains/rules/labels.rule';
import { getStopTopic } from '@/stains/rules/stop-advice.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';

/** A longer title in the display size would break a word beside the swatch. */
const MAX_DISPLAY_TITLE_LENGTH = 11;

interface EntryHeroProps {
  stain: StainEntry;
  previewDraft: TriageDraft;
  /** Null while previewDraft has the default fabric. */
  chosenMaterial: MaterialChoice | null;
  result: TriageResult;
}

export function EntryHero({ stain, previewDraft, chosenMaterial, result }: EntryHeroProps) {
  const { t } = useTranslation();
  const title = stain.titles[useLanguage()];
  const isCompact = useCompactLayout();
  const { item, material, color } = getDraftFabric(previewDraft);
  const subtitle =
    result.kind === 'guide'
      ? joinLabels([
          t('entry.stepCount', { count: countPlannedSteps(result.guide.steps) }),
          formatEstimate(t, result.guide, 'firstTry'),
        ])
      : t(`stop.titles.${getStopTopic(stain, result.reason, previewDraft)}`);
  const choiceLabels = [
    ...(item === 'washable' ? [] : [t(`items.${item}`)]),
    ...(chosenMaterial === null ? [] : [t(`materials.${chosenMaterial}`)]),
  ];

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        {stain.stopCause ? (
          <View className="flex-row">
            <StopKindPill stain={stain} />
          </View>
        ) : (
          <Overline color="lime" text={t(`causes.${stain.cause}`)} />
        )}
        <AppText
          role="heading"
          size={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          weight="bold"
          color="on-header"
        >
          {title}
        </AppText>
        <AppText size="secondary" color="on-header-muted">
          {joinLabels([...choiceLabels, subtitle])}
        </AppText>
      </View>
      {!isCompact && (
        <View className="mr-1 mt-2 rotate-6">
          <FabricSwatch
            edge="pinked"
            size={96}
            item={item}
            material={material}
            color={color}
            blot={stain.blot}
          />
        </View>
      )}
    </View>
  );
}
