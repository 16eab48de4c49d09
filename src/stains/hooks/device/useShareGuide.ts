import { useTranslation } from 'react-i18next';
import { lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useUnitSystem } from '@/stains/hooks/preferences/useUnitSystem';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers, TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { buildBranches } from '@/stains/rules/guide-builder.rule';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { formatGuideText } from '@/stains/rules/share-text.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { useActionMutation } from '../useActionMutation';

interface ShareRequest {
  stain: StainEntry;
  /** The answers as they are shown, a previewed default fabric included. */
  draft: TriageDraft;
  answers: TriageAnswers;
  skippedAgents?: CleaningAgent[];
}

/** Builds the whole guide from answers, because a stored one is refitted to the progress of its case. */
export function useShareGuide() {
  const { t } = useTranslation();
  const format = { t, language: useLanguage(), unitSystem: useUnitSystem() };
  const content = useContent();

  function shareGuide(
    { sharing }: Services,
    { stain, draft, answers, skippedAgents }: ShareRequest
  ) {
    const result = evaluateTriage(content, answers, skippedAgents);
    if (stain.stopCause || result.kind === 'stop') {
      throw new Error(`No guide to share: stainId=${stain.id}`);
    }
    // The reader must know what the guide assumes, so the default item and age are named too.
    const { item, fresh } = answers;
    const answerLabels = [
      ...listGivenFabricLabels(t, { ...draft, item }),
      ...listGivenConditionLabels(t, { ...draft, fresh }),
    ].map(lowercaseFirst);
    const title = stain.titles[format.language];
    const branches = buildBranches(content, stain, answers, result.guide, skippedAgents);
    return sharing.shareText(
      formatGuideText(format, { ...result, title, answerLabels, item, branches })
    );
  }

  return useActionMutation(shareGuide, []);
}
