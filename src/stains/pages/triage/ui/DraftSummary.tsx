import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { joinLabels, lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { getAgeLabel } from '@/stains/components/labels';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';

export function DraftSummary({ draft }: { draft: TriageDraft }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  if (draft.stainId === null) {
    return null;
  }
  const { titles, blot } = getStain(content, draft.stainId);
  const materialLabels = draft.material === null ? [] : [t(`materials.${draft.material}`)];
  // The defaults are named, because the form can be submitted without scrolling to them.
  const conditionLabels = [
    getAgeLabel(t, draft.fresh),
    t(draft.treated ? 'triage.treatedSwitch' : 'condition.notTreated'),
  ];
  const answerLabels = [...materialLabels, ...conditionLabels].map(lowercaseFirst);
  return (
    <View className="flex-row items-center gap-2">
      <FabricSwatch size={30} material={draft.material ?? 'unknown'} blot={blot} />
      <AppText size="label" color="muted" className="flex-1">
        {joinLabels([titles[language], ...answerLabels])}
      </AppText>
    </View>
  );
}
