import type { Language, LocalText } from '@/interfaces/locale.interface';
import type { CauseCode, StopReason } from './codes.interface';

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
  advice: LocalText;
  /** Things to avoid in addition to those of the treatment. */
  avoidIds: string[];
}

export interface TreatableStainEntry extends StainEntryBase {
  stopCause: false;
  treatmentId: string;
  /** Replaces the expectedOutcome of the treatment. */
  expectedOutcome?: LocalText;
}

export interface StopStainEntry extends StainEntryBase {
  stopCause: true;
  stopReason: StopReason;
  stopKind: StopKind;
  expectedOutcome: LocalText;
}

export type StainEntry = TreatableStainEntry | StopStainEntry;

/** The texts of an entry that do not depend on the fabric or the condition. */
export interface FirstAid {
  immediateAction: LocalText;
  avoid: LocalText[];
  expectedOutcome: LocalText;
  /** What to do when no variant fits the fabric. Null if the treatment covers every input. */
  noGuideAdvice: LocalText | null;
}
