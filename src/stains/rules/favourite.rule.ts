import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { buildPreviewDraft } from './preview.rule';
import { getDraftAnswers } from './triage-draft.rule';

function joinSortedCodes(codes: string[]): string {
  return [...codes].sort().join('+');
}

/**
 * Returns one id for all drafts that hold the same answers. A missing answer equals the default
 * that a preview shows for it. The id is stored, so a change of its format needs a migration.
 */
export function getFavouriteGuideId(draft: TriageDraft): string {
  const { careLabel } = draft;
  const { stainId, item, fresh } = getDraftAnswers(draft);
  const segments: Record<keyof TriageDraft, string | false | null> = {
    stainId,
    item,
    material: buildPreviewDraft(stainId, draft).material ?? 'unknown',
    color: draft.color ?? 'colored',
    fresh: fresh ? 'fresh' : 'old',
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
