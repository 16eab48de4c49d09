import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { insertNoBreakSpaces, joinLabels, lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import { useContent } from '@/stains/providers/ContentProvider';
import { formatItemLabel } from '@/stains/rules/item-label.rule';
import { getAgeLabel } from '@/stains/rules/labels.rule';
import { getStain } from '@/stains/rules/stain.rule';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

export function DraftSummary() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const draft = useTriageDraftStore(state => state.draft);
  const hasAge = useStainExtent() === 'spot';
  if (draft.stainId === null) {
    return null;
  }
  const { titles, blot } = getStain(content, draft.stainId);
  const { item, material, color, fresh } = getDraftAnswers(draft);
  // The defaults are named, because the form can be submitted without scrolling to them.
  const answerLabels = [
    formatItemLabel(t, draft),
    hasAge ? getAgeLabel(t, fresh) : null,
    insertNoBreakSpaces(t(draft.treated ? 'triage.treatedSwitch' : 'condition.notTreated')),
    draft.heatExposed ? t('condition.heated') : null,
  ].filter(label => label !== null);
  return (
    <View className="flex-row items-center gap-2">
      <FabricSwatch
        size={30}
        item={item}
        material={draft.material ?? material}
        color={color}
        blot={blot}
      />
      <AppText size="subtitle" color="muted" className="flex-1">
        {joinLabels([titles[language], ...answerLabels.map(lowercaseFirst)])}
      </AppText>
    </View>
  );
}
