import type { TFunction } from 'i18next';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { estimateMinutes } from '@/stains/rules/guide-steps.rule';

export function formatDuration(t: TFunction, minutes: number): string {
  return minutes % 60 === 0
    ? t('time.hours', { hours: minutes / 60 })
    : t('time.minutes', { minutes: Math.ceil(minutes) });
}

export function formatEstimate(t: TFunction, guide: Guide): string {
  return t('time.about', { duration: formatDuration(t, estimateMinutes(guide.steps)) });
}

export function getFabricLabels(
  t: TFunction,
  answers: Pick<TriageAnswers, 'material' | 'dryCleanOnly' | 'delicate'>
): string[] {
  const labels: string[] = [t(`materials.${answers.material}`)];
  if (answers.dryCleanOnly) {
    labels.push(t('condition.dryCleanOnly'));
  }
  if (answers.delicate) {
    labels.push(t('condition.delicate'));
  }
  return labels;
}

/** The Triage chip of 'unknown' answers a question, so it has another label out of that context. */
export function getTreatedLabel(t: TFunction, treatedWith: TreatedCode): string {
  return treatedWith === 'unknown' ? t('summary.unknownProduct') : t(`treated.${treatedWith}`);
}

export function getAgeLabel(t: TFunction, fresh: boolean): string {
  return t(fresh ? 'condition.fresh' : 'condition.old');
}

/** Names the answers that the fabric and age controls of a guide preview do not show. */
export function getExtraConditionLabels(t: TFunction, answers: TriageAnswers): string[] {
  const labels: string[] = [];
  if (answers.delicate) {
    labels.push(t('condition.delicate'));
  }
  if (answers.heatExposed) {
    labels.push(t('condition.heated'));
  }
  if (answers.treatedWith !== null) {
    labels.push(t('triage.treatedSwitch'));
  }
  return labels;
}
