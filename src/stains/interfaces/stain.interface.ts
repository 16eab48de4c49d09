import type { Language, LocalText } from '@/interfaces/locale.interface';
import type { CauseCode, CleaningAgent, StopReason, Technique } from './codes.interface';

export const BLOT_SHAPES = ['spill', 'smear', 'splatter', 'stroke'] as const;
export type BlotShape = (typeof BLOT_SHAPES)[number];

export interface Blot {
  /** #RRGGBB */
  color: string;
  shape: BlotShape;
}

/**
 * hazard: dangerous to people; the exposure notice is shown first.
 * damage: the fabric itself has changed, so no cleaning helps.
 * professional: a cleaner or restorer can treat it.
 */
export const STOP_KINDS = ['hazard', 'damage', 'professional'] as const;
type StopKind = (typeof STOP_KINDS)[number];

/** fresh: the stain is not old. alcohol: the item allows rubbing alcohol. */
export const FURNISHING_REQUIREMENTS = ['fresh', 'alcohol'] as const;
type FurnishingRequirement = (typeof FURNISHING_REQUIREMENTS)[number];

export interface ItemText extends LocalText {
  /** Replaces the text for upholstery, a carpet or a mattress. */
  furnishing?: LocalText;
}

interface StainEntryBase {
  /** The general entry of a cause has the id `general_<cause>`. */
  id: string;
  cause: CauseCode;
  titles: LocalText;
  /** Rows show the first aliases as the subtitle. */
  aliases: Record<Language, string[]>;
  blot: Blot;
  immediateActionId: string;
  /** What is particular to this stain. For a stop entry, why to stop and what to do instead. */
  advice: ItemText;
  /** Things to avoid in addition to those of the treatment. */
  avoidIds: string[];
}

export interface TreatableStainEntry extends StainEntryBase {
  stopCause: false;
  treatmentId: string;
  /** Replaces the expectedOutcome of the treatment. */
  expectedOutcome?: ItemText;
  /** Replaces the awayAdviceId of the treatment. */
  awayAdviceId?: string;
  /** True when the stain leaves oil, wax or solvent that can ignite in a dryer. */
  flammableResidue?: boolean;
  /** True when a dryer would melt what is left of the stain into the fibres. */
  meltsInDryer?: boolean;
  /** Agents that set this stain or react with it, in addition to those of the treatment. */
  forbiddenAgents?: CleaningAgent[];
  /** On a furnishing, the treatment has no effect on this stain unless one of these is met. */
  furnishingRequirements?: FurnishingRequirement[];
}

export interface StopStainEntry extends StainEntryBase {
  stopCause: true;
  stopReason: StopReason;
  stopKind: StopKind;
  /** True when the item must not go to a professional cleaner. */
  discardOnly?: boolean;
  expectedOutcome: ItemText;
}

export type StainEntry = TreatableStainEntry | StopStainEntry;

/** The texts of an entry for one item. They do not depend on the fabric or the condition. */
export interface FirstAid {
  immediateAction: LocalText;
  /** Illustrates immediateAction. */
  technique: Technique;
  advice: LocalText;
  avoid: LocalText[];
  expectedOutcome: LocalText;
  /** What to do when no stage suits the item. Null if the treatment covers every input. */
  noGuideAdvice: LocalText | null;
}
