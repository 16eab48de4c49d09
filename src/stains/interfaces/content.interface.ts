import type { LocalText } from '@/interfaces/locale.interface';
import type {
  CleaningAgent,
  ColorCode,
  ItemCode,
  MaterialCode,
  StepKind,
  StopReason,
  Technique,
} from './codes.interface';
import type { Amount, CheckLabels, GuideConditions } from './guide.interface';
import type { Product, ProductId } from './product.interface';
import type { ItemText, StainEntry } from './stain.interface';

/** Replaces the question "Is the stain gone?" of a check step. */
export interface CheckBranch {
  labels: CheckLabels;
  /** True when "yes" means that a product is on the item, which SharedSteps.removerRinse removes. */
  startsWithRinse?: boolean;
  /** True when the 'prepare' steps of the variant's opening still precede the closing steps. */
  keepsPreparation?: boolean;
  /** Replaces Variant.closingListIds after the answer "yes". */
  closingListIds: string[];
}

export interface ResultMessage {
  title: LocalText;
  text: LocalText;
}

export interface StepRecord {
  title: LocalText;
  /** One action per line, separated by `\n`. */
  text: LocalText;
  amounts?: Amount[];
  kind: StepKind;
  technique: Technique;
  cleaningAgent: CleaningAgent | null;
  usesHeat: boolean;
  timerSeconds: number | null;
  /** Marks a soak: timerSeconds is its first check, and this is its maximum. */
  maxTimerSeconds?: number;
  supplyIds: string[];
  warningIds: string[];
  stopConditionIds: string[];
  /** Limits the step to these results of getHandlingMaterial. Default: all. */
  materials?: MaterialCode[];
  /** Default: 'washable' and 'flame_resistant'. */
  items?: ItemCode[];
  /** Default: all. */
  colors?: ColorCode[];
  /** Limits a closing step to a stain that a check has confirmed as gone. */
  requiresStainGone?: boolean;
  /** True for a wash after which the item must be tumble-dried. */
  requiresDryer?: boolean;
  /** True for plain water that must not wait for a spot test. */
  urgent?: boolean;
  /** Alternative spot tests of cleaningAgent, best first. Any of them, once passed, suffices. */
  testIds?: string[];
  /** Ids in stepLists. One step of each list follows this one: the rinse, then the check. */
  followUpListIds?: string[];
  /** Id of the airing that follows this step, deferred until just before a machine wash. */
  airingStepId?: string;
  branch?: CheckBranch;
  /** Ends home treatment: whatever the outcome, the result says this and offers no next attempt. */
  resultMessage?: ResultMessage;
}

export interface StopConditionRecord {
  text: LocalText;
  reason: StopReason;
}

export interface SupplyRecord extends LocalText {
  /** The strength, the required type or the product not to confuse it with. Shown with the name. */
  qualifier?: LocalText;
  /** The agent that "I don't have it" excludes. Absent for a tool. */
  agent?: CleaningAgent;
}

export interface ImmediateActionRecord extends ItemText {
  technique: Technique;
  /** Illustrates the furnishing text. Default: technique. */
  furnishingTechnique?: Technique;
}

export interface AvoidanceRecord extends ItemText {
  /** True when the text makes no sense for upholstery, a carpet or a mattress. */
  laundryOnly?: boolean;
}

export interface AwayAdvice {
  /** At most three lines, separated by `\n`. */
  text: LocalText;
  technique: Technique;
}

export interface AwayAdviceRecord extends AwayAdvice {
  /** Replaces the advice on a fabric that water can mark. Only an urgent spill may still get water. */
  withoutWater?: AwayAdvice;
  /** True when it says to keep the stain wet until its guide, so that it is omitted without one. */
  keepsWet?: boolean;
}

export interface Stage {
  /** Unique within its variant. */
  id: string;
  /** Id of an earlier stage. This stage is omitted unless that one is done. */
  requires?: string;
  /** Alternatives, best first. */
  stepIds: string[];
}

export interface Variant {
  /** Unique among the variants of one treatment and the rinse-only variant. */
  id: string;
  /** Limits the variant to these results of getHandlingMaterial. Default: all. */
  materials?: MaterialCode[];
  /** At most one key. */
  conditions: GuideConditions;
  /** True when no step wets the item, so that the item checks are omitted. */
  usesNoLiquid?: boolean;
  /** Lists of alternative steps without an agent. */
  opening: string[][];
  stages: Stage[];
  /** Ids in stepLists: the wash, then the drying. */
  closingListIds: string[];
}

/** The method for all stains of one chemistry. */
export interface Treatment {
  id: string;
  version: number;
  /** Agents that set the stain or react with it. */
  forbiddenAgents: CleaningAgent[];
  avoidIds: string[];
  awayAdviceId: string;
  expectedOutcome: ItemText;
  /** Required when some item allows no stage. */
  noGuideAdvice?: ItemText;
  /** Id in stepLists: what water or blotting can do when every liquid agent is excluded. */
  noProductListId: string;
  variants: Variant[];
}

/** Steps that every treatment shares. Each string[] holds alternatives, best first. */
export interface SharedSteps {
  version: number;
  /** Selected after bleach or an unknown product. It has no stage and its own item checks. */
  rinseOnly: Variant;
  /** Precede every other step, such as the check that the label of a cover allows water. */
  itemChecks: string[][];
  /** Follows the item checks after a commercial remover. */
  removerRinse: string[];
  waterTest: string[];
  /** Follows a failed spot test. */
  testPatchRinse: string[];
  /** Follows "Skip this product" on a step that applies a liquid. */
  skippedProductRinse: string[];
  /** Ids in stopConditions that rule out an unwashable garment before any water. */
  garmentStopIds: string[];
}

/** Each Record is keyed by record id. */
export interface Content {
  stains: StainEntry[];
  treatments: Record<string, Treatment>;
  sharedSteps: SharedSteps;
  steps: Record<string, StepRecord>;
  /** Named lists of alternative steps, best first. */
  stepLists: Record<string, string[]>;
  immediateActions: Record<string, ImmediateActionRecord>;
  awayAdvice: Record<string, AwayAdviceRecord>;
  avoidances: Record<string, AvoidanceRecord>;
  supplies: Record<string, SupplyRecord>;
  warnings: Record<string, LocalText>;
  stopConditions: Record<string, StopConditionRecord>;
  products: Record<ProductId, Product>;
}

export type ContentResult =
  | { status: 'valid'; content: Content }
  | { status: 'invalid'; errors: string[] };
