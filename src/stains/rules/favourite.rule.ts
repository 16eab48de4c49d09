import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from './fabric.rule';

function joinSortedCodes(codes: string[]): string {
  return [...codes].sort().join('+');
}

/**
 * Returns one id for all drafts that hold the same answers. A missing answer equals the default
 * that a preview shows for it. The id is stored, so a change of its format needs a migration.
 */
export function getFavouriteGuideId(draft: TriageDraft): string {
  const { careLabel } = draft;
  const item = draft.item ?? 'washable';
  const defaultMaterial = isLaundered(item) && careLabel === null ? 'cotton' : 'unknown';
  const segments: Record<keyof TriageDraft, string | false | null> = {
    stainId: draft.stainId,
    item,
    material: draft.material ?? defaultMaterial,
    color: draft.color ?? 'colored',
    fresh: draft.fresh === false ? 'old' : 'fresh',
    careLabel:
      careLabel &&
      [joinSortedCodes(careLabel.fibres), careLabel.washInstruction, careLabel.coverCode].join(':'),
    dryCleanOnly: draft.dryCleanOnly && 'dry_clean_only',
    delicate: draft.delicate && 'delicate',
    heatExposed: draft.heatExposed && 'heat',
    treated: draft.treated && 'treated',
    treatedProducts: draft.treated && joinSortedCodes(draft.treatedProducts),
  };
  return Object.values(segments).filter(Boolean).join('.');
}
