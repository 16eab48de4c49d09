import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useLanguage } from '@/i18n/useLanguage';
import {
  formatCaseTitle,
  getAgeLabel,
  joinLabels,
  lowercaseFirst,
} from '@/stains/components/labels';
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
  const title =
    draft.material === null
      ? titles[language]
      : formatCaseTitle(t, titles[language], draft.material);
  return (
    <View className="flex-row items-center gap-2">
      <FabricSwatch size={30} material={draft.material ?? 'unknown'} blot={blot} />
      <AppText size="secondary" color="muted" className="flex-1">
        {joinLabels([title, lowercaseFirst(getAgeLabel(t, draft.fresh))])}
      </AppText>
    </View>
  );
}
