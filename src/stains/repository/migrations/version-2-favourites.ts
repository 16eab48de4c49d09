import type { SqlRow, SqlStatement } from '@/interfaces/sql.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';

const UNKNOWN_PRODUCT: Partial<TriageDraft> = { treated: true, treatedProducts: ['unknown'] };

/** The answers with which version 1 reopened each variant, without its `_old` or `_heat` suffix. */
const ANSWERS_BY_VARIANT: Partial<Record<string, Partial<TriageDraft>>> = {
  sturdy: { material: 'cotton' },
  nylon: { material: 'nylon' },
  denim: { material: 'denim' },
  wool: { material: 'wool' },
  silk: { material: 'silk' },
  unknown: { material: 'blend' },
  cover: { material: 'upholstery_removable_cover' },
  gentle: { material: 'cotton', delicate: true },
  gentle_unknown: { material: 'blend', delicate: true },
  gentle_cover: { material: 'upholstery_removable_cover', delicate: true },
  rinse_only: { material: 'cotton', ...UNKNOWN_PRODUCT },
  rinse_only_gentle: { material: 'wool', ...UNKNOWN_PRODUCT },
  rinse_only_cover: { material: 'upholstery_removable_cover', ...UNKNOWN_PRODUCT },
};

/** oldGuideId is `<stainId>.<variantId>`. */
function buildDraft(oldGuideId: string): TriageDraft {
  const [stainId, variantId = ''] = oldGuideId.split('.');
  return {
    item: null,
    material: null,
    color: null,
    careLabel: null,
    dryCleanOnly: false,
    delicate: false,
    treated: false,
    treatedProducts: [],
    ...ANSWERS_BY_VARIANT[variantId.replace(/_(old|heat)$/, '')],
    stainId,
    fresh: variantId.endsWith('_old') ? false : null,
    heatExposed: variantId.endsWith('_heat'),
  };
}

/** The id format of version 2. It is not imported, so that a later change cannot alter this migration. */
function buildGuideId(draft: TriageDraft): string {
  const segments = [
    draft.stainId,
    'washable',
    draft.material ?? 'cotton',
    'colored',
    draft.fresh === false ? 'old' : 'fresh',
    draft.delicate && 'delicate',
    draft.heatExposed && 'heat',
    draft.treated && 'treated.unknown',
  ];
  return segments.filter(Boolean).join('.');
}

/** A row whose new id is taken, which needs an unknown variant, keeps its old id. */
export function buildFavouriteConversions(rows: SqlRow[]): SqlStatement[] {
  const oldGuideIds = rows.map(row => String(row.guide_id));
  const usedGuideIds = new Set(oldGuideIds);
  return oldGuideIds.map(oldGuideId => {
    const draft = buildDraft(oldGuideId);
    const newGuideId = buildGuideId(draft);
    const guideId = usedGuideIds.has(newGuideId) ? oldGuideId : newGuideId;
    usedGuideIds.add(guideId);
    return {
      sql: 'UPDATE favourites SET guide_id = ?, draft_json = ? WHERE guide_id = ?',
      parameters: [guideId, JSON.stringify(draft), oldGuideId],
    };
  });
}
