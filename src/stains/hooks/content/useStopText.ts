import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listQuotedStains } from '@/stains/rules/entry-links.rule';
import {
  findStopExplanation,
  getItemGroup,
  getStopTopic,
  type StopTopic,
} from '@/stains/rules/stop-advice.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';

const REFERRAL_BY_TOPIC: Partial<Record<StopTopic, 'user_stop' | 'human_exposure'>> = {
  human_exposure: 'human_exposure',
  user_stop: 'user_stop',
  wipe_only: 'user_stop',
};

/** The explanation is the content's own, or else the general one and where to take the item. */
export function useStopText(
  stain: StainEntry,
  reason: StopReason,
  draft: TriageDraft
): { title: string; explanation: string; linkedStains: StainEntry[] } {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const { item } = getDraftFabric(draft);
  const topic = getStopTopic(stain, reason, draft);
  const referral = REFERRAL_BY_TOPIC[topic] ?? 'default';
  const ownExplanation = findStopExplanation(content, stain, topic, item);
  return {
    title: t(`stop.titles.${topic}`),
    explanation:
      ownExplanation?.[language] ??
      `${t(`stop.reasons.${topic}`)} ${t(`stop.referrals.${referral}.${getItemGroup(item)}`)}`,
    linkedStains: ownExplanation ? listQuotedStains(content, ownExplanation.en) : [],
  };
}
