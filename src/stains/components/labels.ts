import type { TFunction } from 'i18next';
import { uppercaseFirst } from '@/helpers/text.helper';
import type { FibreCode } from '@/stains/interfaces/care-label.interface';
import type { ItemCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { MaterialChoice, TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { estimateMinutes } from '@/stains/rules/guide-steps.rule';
import { EMPTY_CARE_LABEL, getDraftItem, isTileReplaced } from '@/stains/rules/triage-draft.rule';
import type { FabricSwitch } from '@/stains/rules/triage-form.rule';

type FabricName = MaterialChoice | Exclude<FibreCode, 'polyamide' | 'elastane' | 'other'>;

export function formatDuration(t: TFunction, minutes: number): string {
  return minutes % 60 === 0
    ? t('time.hours', { hours: minutes / 60 })
    : t('time.minutes', { minutes: Math.ceil(minutes) });
}

export function formatEstimate(t: TFunction, guide: Guide): string {
  return t('time.about', { duration: formatDuration(t, estimateMinutes(guide.steps)) });
}

/** Among the other tiles, 'blend' and 'unknown' are worded as answers to the question. */
export function getMaterialTileKey(material: MaterialChoice) {
  return material === 'blend' || material === 'unknown'
    ? (`triage.materialTiles.${material}` as const)
    : (`materials.${material}` as const);
}

/** Returns the tile, or the one name for the fibres of the label that replaces it. */
function findFabricName(draft: TriageDraft): FabricName | null {
  if (draft.careLabel === null || !isTileReplaced(draft)) {
    return draft.material;
  }
  const fibres = draft.careLabel.fibres.filter(fibre => fibre !== 'elastane');
  if (fibres.length > 1) {
    return fibres.every(fibre => isFibreInName(fibre, 'polycotton')) ? 'polycotton' : 'blend';
  }
  const [fibre] = fibres;
  if (fibre === 'other') {
    return null;
  }
  return fibre === 'polyamide' ? 'nylon' : fibre;
}

function isFibreInName(fibre: FibreCode, fabricName: FabricName | null): boolean {
  if (fabricName === 'polycotton') {
    return fibre === 'cotton' || fibre === 'polyester';
  }
  return fibre === (fabricName === 'nylon' ? 'polyamide' : fabricName);
}

/** Returns "White cotton" or "Wool carpet", or null if draft names no item, fabric or color. */
export function formatItemLabel(t: TFunction, draft: TriageDraft): string | null {
  const item = getDraftItem(draft);
  const fabricName = findFabricName(draft);
  const knownFabric = fabricName === 'unknown' ? null : fabricName;
  if (item === 'washable' && knownFabric === null && draft.color === null) {
    return fabricName && t('materials.unknown');
  }
  const noun = item === 'washable' ? knownFabric ?? item : item;
  const label = t('itemLabel.format', {
    // Each noun has its own color words, because Russian adjectives agree with it in gender.
    color: draft.color === null ? '' : t(`itemLabel.nouns.${noun}.${draft.color}`),
    noun: t(`itemLabel.nouns.${noun}.name`),
    fabric:
      knownFabric === null || noun === knownFabric ? '' : t(`itemLabel.fabrics.${knownFabric}`),
  });
  return uppercaseFirst(label.replace(/ +/g, ' ').trim());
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
