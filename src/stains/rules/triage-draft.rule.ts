import type { CareLabel } from '@/stains/interfaces/care-label.interface';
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
const TILES_KEPT_WITH_LABEL = ['upholstery_removable_cover', 'denim', 'wool', 'silk'] as const;

function getTileComposition(tile: MaterialChoice | null): Composition {
  return tile === 'polycotton'
    ? { material: 'blend', fibres: ['cotton', 'polyester'] }
    : { material: tile ?? 'unknown', fibres: [] };
}

function getComposition(draft: TriageDraft, label: CareLabel): Composition {
  const tile = getTileComposition(draft.material);
  const keptTile = TILES_KEPT_WITH_LABEL.find(material => material === draft.material);
  if (label.coverCode !== null && isLaundered(draft.item ?? 'washable')) {
    const tileFibres = keptTile === 'wool' || keptTile === 'silk' ? [keptTile] : [];
    return {
      material: 'upholstery_removable_cover',
      fibres: [...new Set([...label.fibres, ...tileFibres])],
    };
  }
  if (keptTile !== undefined || label.fibres.every(fibre => fibre === 'elastane')) {
    return { material: tile.material, fibres: [...tile.fibres, ...label.fibres] };
  }
  const materials = [
    ...new Set(listLimitingMaterials({ material: 'blend', fibres: label.fibres })),
  ];
  return { material: materials.length === 1 ? materials[0] : 'blend', fibres: label.fibres };
}

/** Combines the tiles and switches with the care label. The label never turns a switch off. */
export function getDraftFabric(draft: TriageDraft): FabricAnswers {
  const label = draft.careLabel ?? EMPTY_CARE_LABEL;
  const item = draft.item ?? 'washable';
  const composition = getComposition(draft, label);
  const forbidsWater =
    label.coverCode === 'S' ||
    label.coverCode === 'X' ||
    label.washInstruction === 'dry_clean_only' ||
    (label.washInstruction === 'do_not_wash' && isLaundered(item));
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
  if (draft.material === null && draft.careLabel === null && isLaundered(answers.item)) {
    return 'material';
  }
  return draft.treated && draft.treatedProducts.length === 0 ? 'treated' : null;
}
