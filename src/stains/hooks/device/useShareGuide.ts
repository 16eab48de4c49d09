import { useTranslation } from 'react-i18next';
import { lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useShareText } from '@/stains/hooks/device/useShareText';
import { useUnitSystem } from '@/stains/hooks/preferences/useUnitSystem';
import type { WarningCode } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { formatGuideText } from '@/stains/rules/share-text.rule';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';

/** draft holds the answers that guide was built for, a previewed default fabric included. */
export function useShareGuide() {
  const { t } = useTranslation();
  const format = { t, language: useLanguage(), unitSystem: useUnitSystem() };
  const { mutate: shareText } = useShareText();

  return (stain: StainEntry, draft: TriageDraft, guide: Guide, warnings: WarningCode[]) => {
    // The reader must know what the guide assumes, so the default item and age are named too.
    const { item, fresh } = getDraftAnswers(draft);
    const answerLabels = [
      ...listGivenFabricLabels(t, { ...draft, item }),
      ...listGivenConditionLabels(t, { ...draft, fresh }),
    ].map(lowercaseFirst);
    const title = stain.titles[format.language];
    shareText(formatGuideText(format, { title, answerLabels, item, guide, warnings }));
  };
}
