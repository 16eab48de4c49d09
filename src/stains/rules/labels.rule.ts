import type { TFunction } from 'i18next';
import type { ItemCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { MaterialChoice, TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from './fabric.rule';
import { canExceedEstimate, estimateMinutes } from './guide-steps.rule';
import { findFabricName, formatItemLabel, isFibreInName } from './item-label.rule';
import { EMPTY_CARE_LABEL, getDraftItem } from './triage-draft.rule';
import type { FabricSwitch } from './triage-form.rule';

export function formatDuration(t: TFunction, minutes: number): string {
  return minutes % 60 === 0
    ? t('time.hours', { hours: minutes / 60 })
    : t('time.minutes', { minutes: Math.ceil(minutes) });
}

/** openEndedLabelKey applies to a guide that can take longer than its estimate. */
export function formatEstimate(
  t: TFunction,
  { steps }: Guide,
  openEndedLabelKey: 'from' | 'firstTry' = 'from'
): string {
  const duration = formatDuration(t, estimateMinutes(steps));
  return t(`time.${canExceedEstimate(steps) ? openEndedLabelKey : 'about'}`, { duration });
}

/** Among the other tiles, 'blend' and 'unknown' are worded as answers to the question. */
export function getMaterialTileKey(material: MaterialChoice) {
  return material === 'blend' || material === 'unknown'
    ? (`triage.materialTiles.${material}` as const)
    : (`materials.${material}` as const);
}

export function getSwitchLabel(t: TFunction, field: FabricSwitch, item: ItemCode): string {
  if (isLaundered(item)) {
    return t(`condition.${field}`);
  }
  return t(field === 'dryCleanOnly' ? 'condition.noWater' : 'condition.antique');
}

/** Returns formatItemLabel, then the other facts of the label and the switches that are on. */
export function listGivenFabricLabels(t: TFunction, draft: TriageDraft): string[] {
  const { fibres, washInstruction, coverCode } = draft.careLabel ?? EMPTY_CARE_LABEL;
  const item = getDraftItem(draft);
  const fabricName = findFabricName(draft);
  const otherFibres = fibres.filter(fibre => !isFibreInName(fibre, fabricName));
  const labels = [
    formatItemLabel(t, draft),
    ...otherFibres.map(fibre => t(`careLabel.fibres.${fibre}`)),
    washInstruction && t(`careLabel.washInstructions.${washInstruction}`),
    coverCode && t('careLabel.code', { code: coverCode }),
    draft.dryCleanOnly ? getSwitchLabel(t, 'dryCleanOnly', item) : null,
    draft.delicate ? getSwitchLabel(t, 'delicate', item) : null,
  ];
  return [...new Set(labels.filter(label => label !== null))];
}

/** The Triage chip of 'unknown' answers a question, so it has another label out of that context. */
export function getTreatedLabel(t: TFunction, product: TreatedProduct): string {
  return product === 'unknown' ? t('condition.unknownProduct') : t(`treated.${product}`);
}

export function getAgeLabel(t: TFunction, fresh: boolean): string {
  return t(fresh ? 'condition.fresh' : 'condition.old');
}

/** Returns the age, products and heat that the user gave, without any default. */
export function listGivenConditionLabels(t: TFunction, draft: TriageDraft): string[] {
  const labels = draft.fresh === null ? [] : [getAgeLabel(t, draft.fresh)];
  if (draft.treated) {
    const productLabels = draft.treatedProducts.map(product => getTreatedLabel(t, product));
    labels.push(...(productLabels.length > 0 ? productLabels : [t('triage.treatedSwitch')]));
  }
  if (draft.heatExposed) {
    labels.push(t('condition.heated'));
  }
  return labels;
}
