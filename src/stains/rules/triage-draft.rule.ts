import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type {
  FabricAnswers,
  MaterialChoice,
  TriageAnswers,
  TriageDraft,
  TriageQuestion,
} from '@/stains/interfaces/triage.interface';
import {
  findFabricStopReason,
  hasProteinFibre,
  isLaundered,
  listLimitingMaterials,
  type Composition,
} from './fabric.rule';
import { getGeneralStainId, getStain } from './stain.rule';
import { getHighestRiskCode } from './treated-products.rule';

export const EMPTY_CARE_LABEL: CareLabel = { fibres: [], washInstruction: null, coverCode: null };

export const EMPTY_DRAFT: TriageDraft = {
  stainId: null,
  item: null,
  material: null,
  color: null,
  careLabel: null,
  dryCleanOnly: false,
  delicate: false,
  fresh: null,
  treated: false,
  treatedProducts: [],
  heatExposed: false,
};

/** A label does not replace these tiles: it may list only a lining, and it names no weave or backing. */
const TILES_KEPT_WITH_LABEL: MaterialChoice[] = [
  'upholstery_removable_cover',
  'denim',
  'wool',
  'silk',
  'viscose',
  'jute',
  'leather',
  'suede',
  'fur',
];

function getTileComposition(tile: MaterialChoice | null): Composition {
  switch (tile) {
    case 'polycotton':
      return { material: 'blend', fibres: ['cotton', 'polyester'] };
    case 'synthetic':
      return { material: 'blend', fibres: ['polyester', 'polyamide'] };
    case 'viscose':
    case 'jute':
    case 'leather':
    case 'suede':
    case 'fur':
      return { material: 'blend', fibres: [tile] };
    default:
      return { material: tile ?? 'unknown', fibres: [] };
  }
}

/** True when the fibres of the label describe the fabric instead of the tile. */
export function isTileReplaced({ material, careLabel }: TriageDraft): boolean {
  const hasMainFibre = careLabel?.fibres.some(fibre => fibre !== 'elastane') ?? false;
  return hasMainFibre && (material === null || !TILES_KEPT_WITH_LABEL.includes(material));
}

function combineTileWithFibres(draft: TriageDraft, { fibres }: CareLabel): Composition {
  if (isTileReplaced(draft)) {
    const materials = [...new Set(listLimitingMaterials({ material: 'blend', fibres }))];
    return { material: materials.length === 1 ? materials[0] : 'blend', fibres };
  }
  const tile = getTileComposition(draft.material);
  return { material: tile.material, fibres: [...new Set([...tile.fibres, ...fibres])] };
}

/** A cleaning code on ordinary laundry marks it as a removable cover. */
function getComposition(draft: TriageDraft, label: CareLabel): Composition {
  const { material, fibres } = combineTileWithFibres(draft, label);
  if (label.coverCode === null || getDraftItem(draft) !== 'washable') {
    return { material, fibres };
  }
  const tileFibres = draft.material === 'wool' || draft.material === 'silk' ? [draft.material] : [];
  return {
    material: 'upholstery_removable_cover',
    fibres: [...new Set([...fibres, ...tileFibres])],
  };
}

export function getDraftItem(draft: TriageDraft): ItemCode {
  return draft.item ?? 'washable';
}

/** True when a tile is selected or a label was read. */
export function hasFabricAnswer(draft: TriageDraft): boolean {
  return draft.material !== null || draft.careLabel !== null;
}

/** True when draft names no fabric for an item whose fabric Triage requires. */
export function isFabricUnanswered(draft: TriageDraft): boolean {
  return !hasFabricAnswer(draft) && isLaundered(getDraftItem(draft));
}

/** The guide for a cap or a soft toy only wipes one whose label forbids washing. */
function requiresWash(item: ItemCode): boolean {
  return isLaundered(item) && item !== 'cap' && item !== 'soft_toy';
}

/** Combines the tiles and switches with the care label. The label never turns a switch off. */
export function getDraftFabric(draft: TriageDraft): FabricAnswers {
  const label = draft.careLabel ?? EMPTY_CARE_LABEL;
  const item = getDraftItem(draft);
  const composition = getComposition(draft, label);
  const forbidsWater =
    label.coverCode === 'S' ||
    label.coverCode === 'X' ||
    label.washInstruction === 'dry_clean_only' ||
    (label.washInstruction === 'do_not_wash' && requiresWash(item));
  // Wool and silk are washed by hand anyway, and delicate would turn their guide into a stop.
  const isDelicateByLabel = label.washInstruction === 'hand_wash' && !hasProteinFibre(composition);
  return {
    ...composition,
    item,
    color: draft.color,
    dryCleanOnly: draft.dryCleanOnly || forbidsWater,
    delicate: draft.delicate || isDelicateByLabel,
  };
}

/** Returns the answers of draft, with the default or cautious value for each missing one. */
export function getDraftAnswers(draft: TriageDraft): Required<TriageAnswers> {
  const treatedProducts = draft.treated ? draft.treatedProducts : [];
  return {
    ...getDraftFabric(draft),
    stainId: draft.stainId ?? getGeneralStainId('other'),
    fresh: draft.fresh ?? true,
    treatedWith: draft.treated ? getHighestRiskCode(treatedProducts) ?? 'unknown' : null,
    treatedProducts,
    heatExposed: draft.heatExposed,
    excludedAgents: [],
    previousAgents: [],
  };
}

/** Returns the first unanswered question in form order, or null if none is open or a stop is certain. */
export function findMissingQuestion(content: Content, draft: TriageDraft): TriageQuestion | null {
  const answers = getDraftAnswers(draft);
  if (getStain(content, answers.stainId).stopCause || findFabricStopReason(answers) !== null) {
    return null;
  }
  if (draft.stainId === null) {
    return 'cause';
  }
  if (isFabricUnanswered(draft)) {
    return 'material';
  }
  return draft.treated && draft.treatedProducts.length === 0 ? 'treated' : null;
}
