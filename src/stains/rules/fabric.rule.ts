import type { FibreCode } from '@/stains/interfaces/care-label.interface';
import type {
  ItemCode,
  MaterialCode,
  StopReason,
  WarningCode,
} from '@/stains/interfaces/codes.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';

export type Composition = Pick<FabricAnswers, 'material' | 'fibres'>;

const SPECIALIST_FIBRES: FibreCode[] = ['leather', 'suede', 'fur'];

/** Water that cannot be rinsed out and dried quickly browns, shrinks or marks these fibres. */
const WATER_SENSITIVE_FIBRES: FibreCode[] = ['viscose', 'lyocell', 'acetate', 'jute', 'silk'];

/** Every other item has a filling, backing or stiffener that running water would soak. */
const RINSABLE_ITEMS: ItemCode[] = ['washable', 'flame_resistant', 'waterproof'];

/** The material whose limits apply to each fibre. 'blend' allows only the mildest agents. */
const MATERIAL_BY_FIBRE: Record<FibreCode, MaterialCode | null> = {
  cotton: 'cotton',
  linen: 'linen',
  polyester: 'polyester',
  polyamide: 'nylon',
  // Elastane follows the fibre that it is spun with.
  elastane: null,
  viscose: 'blend',
  lyocell: 'blend',
  acetate: 'blend',
  acrylic: 'blend',
  wool: 'wool',
  cashmere: 'wool',
  silk: 'silk',
  jute: 'blend',
  leather: 'blend',
  suede: 'blend',
  fur: 'blend',
  other: 'blend',
};

/** The techniques of each material are safe for the materials after it. */
const HANDLING_ORDER: MaterialCode[] = [
  'upholstery_removable_cover',
  'silk',
  'wool',
  'blend',
  'unknown',
  'denim',
  'nylon',
  'polyester',
  'linen',
  'cotton',
];

/** True for an item that cannot be taken off, carried to a sink or taken to a dry cleaner. */
export function isFurnishing(item: ItemCode): boolean {
  return item === 'upholstery' || item === 'carpet' || item === 'mattress';
}

/** True for an item that may be wetted through and rinsed. */
export function isLaundered(item: ItemCode): boolean {
  return !isFurnishing(item) && item !== 'shoes';
}

export function isRinsable(item: ItemCode): boolean {
  return RINSABLE_ITEMS.includes(item);
}

/** A removable cover may still be on its cushion. */
export function allowsRunningWater({ item, material }: FabricAnswers): boolean {
  return isRinsable(item) && material !== 'upholstery_removable_cover';
}

/** Returns warnings unchanged for a furnishing, which never enters a dryer. */
export function addIgnitionWarning(warnings: WarningCode[], item: ItemCode): WarningCode[] {
  return isFurnishing(item) ? warnings : [...new Set<WarningCode>([...warnings, 'dryer_ignition'])];
}

/** Returns every material whose limits apply. Known fibres replace 'blend' and 'unknown'. */
export function listLimitingMaterials({ material, fibres }: Composition): MaterialCode[] {
  const fibreMaterials = fibres
    .map(fibre => MATERIAL_BY_FIBRE[fibre])
    .filter(code => code !== null);
  const isReplaced = (material === 'blend' || material === 'unknown') && fibreMaterials.length > 0;
  return isReplaced ? fibreMaterials : [material, ...fibreMaterials];
}

export function hasSpecialistFibre(fibres: FibreCode[]): boolean {
  return fibres.some(fibre => SPECIALIST_FIBRES.includes(fibre));
}

export function hasProteinFibre(composition: Composition): boolean {
  return listLimitingMaterials(composition).some(
    material => material === 'wool' || material === 'silk'
  );
}

/** Returns the material whose steps suit the fabric. A delicate one gets at most those of 'unknown'. */
export function getHandlingMaterial(fabric: FabricAnswers): MaterialCode {
  const materials = listLimitingMaterials(fabric);
  if (fabric.delicate) {
    materials.push('unknown');
  }
  return HANDLING_ORDER.find(material => materials.includes(material)) ?? 'unknown';
}

/** Returns the reason to stop that follows from the fabric alone, whatever the stain is. */
export function findFabricStopReason(fabric: FabricAnswers): StopReason | null {
  const { item, material, fibres } = fabric;
  if (fabric.dryCleanOnly || hasSpecialistFibre(fibres)) {
    return 'dry_clean_only';
  }
  if (fabric.delicate && hasProteinFibre(fabric)) {
    return 'delicate';
  }
  const isWaterSensitive =
    material === 'silk' || fibres.some(fibre => WATER_SENSITIVE_FIBRES.includes(fibre));
  return isWaterSensitive && !isLaundered(item) ? 'no_safe_guide' : null;
}
