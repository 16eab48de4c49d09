import { i18n } from '@/i18n/i18n';
import type { Language } from '@/interfaces/locale.interface';
import type { ReminderText } from '@/interfaces/notification.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { formatItemLabel } from '@/stains/rules/item-label.rule';

/**
 * Names the current step and the item. The text shows on the lock screen, so it never holds the
 * stain or the note. A case without a current step gets the away-from-home text.
 */
export function buildReminderText(stainCase: Case, language: Language): ReminderText {
  const t = i18n.getFixedT(language);
  const step = findCurrentStep(stainCase);
  const heading = t(step === null ? 'reminder.awayTitle' : 'timer.ready');
  const itemLabel = formatItemLabel(t, stainCase.givenAnswers);
  return {
    title: itemLabel === null ? heading : `${heading} · ${itemLabel}`,
    body:
      step === null
        ? t('reminder.awayBody')
        : t('reminder.timerBody', { step: step.title[language] }),
    channelName: t('reminder.channelName'),
  };
}
