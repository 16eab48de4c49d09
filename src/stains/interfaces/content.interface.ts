import type { LocalText } from '@/interfaces/locale.interface';
import type { CleaningAgent, MaterialCode, StepKind, StopReason } from './codes.interface';
import type { GuideConditions } from './guide.interface';
import type { StainEntry } from './stain.interface';

export interface StepRecord {
  title: LocalText;
  text: LocalText;
  kind: StepKind;
  cleaningAgent: CleaningAgent | null;
  usesHeat: boolean;
  timerSeconds: number | null;
  supplyIds: string[];
  warningIds: string[];
  stopConditionIds: string[];
}

export interface StopConditionRecord {
  text: LocalText;
  reason: StopReason;
}

export interface Variant {
  /** Unique among the variants of one treatment and the shared variants. */
  id: string;
  materials: MaterialCode[];
  /** At most one key. */
  conditions: GuideConditions;
  stepIds: string[];
  /** Id of a variant in SharedVariants.alternatives. */
  alternativeId: string | null;
}

/** The method for all stains of one chemistry. */
export interface Treatment {
  id: string;
  version: number;
  /** True when the stain itself leaves oil, wax or solvent that can ignite in a dryer. */
  flammableResidue: boolean;
  avoidIds: string[];
  expectedOutcome: LocalText;
  /** Required when some input matches no variant. */
  noGuideAdvice?: LocalText;
  variants: Variant[];
}

/** Variants that are written once and apply to every treatment. */
export interface SharedVariants {
  version: number;
  /** Selected after bleach or an unknown product. */
  rinseOnly: Variant[];
  /** Reached only through a failed spot test. */
  alternatives: Variant[];
  /** The step that precedes a guide after a commercial remover. */
  removerRinseStepIds: Record<MaterialCode, string>;
}

/** Each Record is keyed by record id. */
export interface Content {
  stains: StainEntry[];
  treatments: Record<string, Treatment>;
  sharedVariants: SharedVariants;
  steps: Record<string, StepRecord>;
  immediateActions: Record<string, LocalText>;
  avoidances: Record<string, LocalText>;
  supplies: Record<string, LocalText>;
  warnings: Record<string, LocalText>;
  stopConditions: Record<string, StopConditionRecord>;
}

export type ContentResult =
  | { status: 'valid'; content: Content }
  | { status: 'invalid'; errors: string[] };
