import type { TFunction } from 'i18next';
import { uppercaseFirst } from '@/helpers/text.helper';
import type { FibreCode } from '@/stains/interfaces/care-label.interface';
import type { MaterialChoice, TriageDraft } from '@/stains/interfaces/triage.interface';
import { getDraftItem, isTileReplaced } from './triage-draft.rule';

type FabricName = MaterialChoice | Exclude<FibreCode, 'polyamide' | 'elastane' | 'other'>;

/** Returns the tile, or the one name for the fibres of the label that replaces it. */
export function findFabricName(draft: TriageDraft): FabricName | null {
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

export function isFibreInName(fibre: FibreCode, fabricName: FabricName | null): boolean {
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
