import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findStopExplanation } from '@/stains/rules/stop-advice.rule';

/** Returns the explanation that the content has for stain, or else the general one for reason. */
export function useStopExplanation(stain: StainEntry, reason: StopReason): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const explanation = findStopExplanation(useContent(), stain, reason);
  return explanation?.[language] ?? t(`stop.reasons.${reason}`);
}
