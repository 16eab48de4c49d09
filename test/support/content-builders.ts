import type { LocalText } from '@/interfaces/locale.interface';
import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import {
  CAUSE_CODES,
  MATERIAL_CODES,
  type CleaningAgent,
  type StepKind,
} from '@/stains/interfaces/codes.interface';
import type {
  Content,
  SharedVariants,
  StepRecord,
  Treatment,
  Variant,
} from '@/stains/interfaces/content.interface';
import type { StopStainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';

export function buildLocalText(text: string): LocalText {
  return { en: text, ru: `${text} (ru)` };
}

export function buildStepRecord(
  kind: StepKind,
  cleaningAgent: CleaningAgent | null = null,
  overrides: Partial<StepRecord> = {}
): StepRecord {
  return {
    title: buildLocalText('Title'),
    text: buildLocalText('Text'),
    kind,
    cleaningAgent,
    usesHeat: false,
    timerSeconds: null,
    supplyIds: [],
    warningIds: [],
    stopConditionIds: [],
    ...overrides,
  };
}

export function buildVariant(overrides: Partial<Variant> = {}): Variant {
  return {
    id: 'standard',
    materials: [...MATERIAL_CODES],
    conditions: {},
    stepIds: ['dish_soap', 'rinse', 'dry'],
    alternativeId: null,
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: 'tannin',
    version: 1,
    flammableResidue: false,
    avoidIds: [],
    expectedOutcome: buildLocalText('Usually comes out'),
    variants: [buildVariant()],
    ...overrides,
  };
}

export function buildSharedVariants(overrides: Partial<SharedVariants> = {}): SharedVariants {
  return {
    version: 1,
    rinseOnly: [
      buildVariant({
        id: 'rinse_only',
        conditions: { treated: ['bleach', 'unknown'] },
        stepIds: ['rinse', 'dry'],
      }),
    ],
    alternatives: [buildVariant({ id: 'water_only', stepIds: ['water_test', 'rinse', 'dry'] })],
    removerRinseStepIds: {
      cotton: 'remover_rinse',
      linen: 'remover_rinse',
      polyester: 'remover_rinse',
      nylon: 'remover_rinse',
      wool: 'remover_rinse',
      silk: 'remover_rinse',
      denim: 'remover_rinse',
      blend: 'remover_rinse',
      upholstery_removable_cover: 'cover_remover_rinse',
      unknown: 'remover_rinse',
    },
    ...overrides,
  };
}

export function buildStain(overrides: Partial<TreatableStainEntry> = {}): TreatableStainEntry {
  return {
    id: 'coffee',
    cause: 'drink',
    titles: buildLocalText('Coffee'),
    aliases: { en: [], ru: [] },
    blot: { color: '#6F4E37', shape: 'spill' },
    immediateActionId: 'blot',
    advice: buildLocalText('Act quickly'),
    avoidIds: [],
    stopCause: false,
    treatmentId: 'tannin',
    ...overrides,
  };
}

export function buildStopStain(overrides: Partial<StopStainEntry> = {}): StopStainEntry {
  return {
    id: 'mildew',
    cause: 'mold',
    titles: buildLocalText('Mildew'),
    aliases: { en: [], ru: [] },
    blot: { color: '#556655', shape: 'splatter' },
    immediateActionId: 'apply_nothing',
    advice: buildLocalText('Ask a cleaner'),
    avoidIds: [],
    stopCause: true,
    stopReason: 'mold',
    stopKind: 'professional',
    expectedOutcome: buildLocalText('May be permanent'),
    ...overrides,
  };
}

/** Returns valid content with the general entries, coffee, mildew and one treatment, tannin. */
export function buildContent(overrides: Partial<Content> = {}): Content {
  return {
    stains: [
      ...CAUSE_CODES.map(cause => buildStain({ id: `general_${cause}`, cause })),
      buildStain(),
      buildStopStain(),
    ],
    treatments: { tannin: buildTreatment() },
    sharedVariants: buildSharedVariants(),
    steps: {
      label_check: buildStepRecord('prepare'),
      water_test: buildStepRecord('spot_test'),
      dish_soap: buildStepRecord('apply', 'dish_soap', { supplyIds: ['dish_soap', 'cloth'] }),
      vinegar: buildStepRecord('apply', 'vinegar', {
        supplyIds: ['vinegar', 'cloth'],
        warningIds: ['never_mix'],
        stopConditionIds: ['dye_runs'],
      }),
      alcohol: buildStepRecord('apply', 'alcohol'),
      acetone: buildStepRecord('apply', 'acetone'),
      rinse: buildStepRecord('rinse'),
      remover_rinse: buildStepRecord('rinse'),
      cover_remover_rinse: buildStepRecord('rinse'),
      check: buildStepRecord('check'),
      warm_wash: buildStepRecord('wash', 'wool_wash', { usesHeat: true, supplyIds: ['wool_wash'] }),
      dry: buildStepRecord('dry'),
    },
    immediateActions: {
      blot: buildLocalText('Blot'),
      apply_nothing: buildLocalText('Apply nothing'),
    },
    avoidances: { salt: buildLocalText('Salt'), rubbing: buildLocalText('Rubbing') },
    supplies: {
      cloth: buildLocalText('Cloth'),
      dish_soap: buildLocalText('Dish soap'),
      vinegar: buildLocalText('Vinegar'),
      wool_wash: buildLocalText('Wool wash'),
    },
    warnings: { never_mix: buildLocalText('Never mix') },
    stopConditions: { dye_runs: { text: buildLocalText('Stop if dye runs'), reason: 'user_stop' } },
    ...overrides,
  };
}

/** Returns the content of buildContent with overrides applied to its one treatment. */
export function buildContentWithTreatment(overrides: Partial<Treatment>): Content {
  return buildContent({ treatments: { tannin: buildTreatment(overrides) } });
}

export function buildTriageAnswers(overrides: Partial<TriageAnswers> = {}): TriageAnswers {
  return {
    stainId: 'coffee',
    material: 'cotton',
    dryCleanOnly: false,
    delicate: false,
    fresh: true,
    treatedWith: null,
    heatExposed: false,
    ...overrides,
  };
}

export function buildCareLabel(overrides: Partial<CareLabel> = {}): CareLabel {
  return { fibres: [], washInstruction: null, coverCode: null, ...overrides };
}
