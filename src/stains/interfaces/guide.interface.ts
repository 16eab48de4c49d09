import type { LocalText } from '@/interfaces/locale.interface';
import type {
  CleaningAgent,
  MaterialCode,
  StepKind,
  StopReason,
  TreatedCode,
} from './codes.interface';

interface StopCondition {
  id: string;
  /** The whole button label, starting with "Stop if". */
  text: LocalText;
  reason: StopReason;
}

export interface Step {
  /** Unique within its guide, also when the guide repeats a step record. */
  id: string;
  title: LocalText;
  text: LocalText;
  kind: StepKind;
  cleaningAgent: CleaningAgent | null;
  /** True for water above 30 °C, a dryer, an iron or steam. */
  usesHeat: boolean;
  warnings: LocalText[];
  stopConditions: StopCondition[];
  timerSeconds: number | null;
  /** True exactly when kind is 'spot_test'. */
  requiresSpotTest: boolean;
}

export interface Supply extends LocalText {
  id: string;
  /** True when only a stage that a check step can skip uses it. */
  optional: boolean;
}

export interface GuideConditions {
  fresh?: boolean;
  treated?: TreatedCode[];
  heat?: boolean;
}

export interface Guide {
  /** `<stainId>.<variantId>` */
  id: string;
  stainId: string;
  materials: MaterialCode[];
  conditions: GuideConditions;
  immediateAction: LocalText;
  supplies: Supply[];
  steps: Step[];
  safeAlternativeGuideId: string | null;
  version: number;
}
