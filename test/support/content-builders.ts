import type { LocalText } from '@/interfaces/locale.interface';
import {
  CAUSE_CODES,
  ITEM_CODES,
  type CleaningAgent,
  type StepKind,
} from '@/stains/interfaces/codes.interface';
import type {
  Content,
  SharedSteps,
  Stage,
  StepRecord,
  Treatment,
  Variant,
} from '@/stains/interfaces/content.interface';
import { PRODUCT_IDS, type Product, type ProductId } from '@/stains/interfaces/product.interface';
import type { StopStainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';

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
    technique: kind === 'rinse' ? 'rinse' : 'apply',
    cleaningAgent,
    usesHeat: false,
    timerSeconds: null,
    supplyIds: [],
    warningIds: [],
    stopConditionIds: [],
    ...overrides,
  };
}

/** Returns one stage per list of alternatives, with the ids stage_0, stage_1 and so on. */
export function buildStages(...stepIdLists: string[][]): Stage[] {
  return stepIdLists.map((stepIds, index) => ({ id: `stage_${index}`, stepIds }));
}

export function buildVariant(overrides: Partial<Variant> = {}): Variant {
  return {
    id: 'standard',
    conditions: {},
    opening: [],
    stages: buildStages(['dish_soap']),
    closingListIds: ['dry'],
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: 'tannin',
    version: 1,
    forbiddenAgents: [],
    avoidIds: [],
    awayAdviceId: 'cold_water',
    expectedOutcome: buildLocalText('Usually comes out'),
    noProductListId: 'no_product',
    variants: [buildVariant()],
    ...overrides,
  };
}

export function buildSharedSteps(overrides: Partial<SharedSteps> = {}): SharedSteps {
  return {
    version: 1,
    rinseOnly: buildVariant({
      id: 'rinse_only',
      conditions: { treated: ['bleach', 'unknown'] },
      opening: [['remover_rinse', 'blot_rinse']],
      stages: [],
    }),
    itemChecks: [['label_check']],
    removerRinse: ['remover_rinse', 'blot_rinse'],
    waterTest: ['water_test'],
    testPatchRinse: ['patch_rinse'],
    skippedProductRinse: ['skipped_rinse'],
    garmentStopIds: [],
    ...overrides,
  };
}

const ANY_ITEM = { items: [...ITEM_CODES] };

/** Returns the steps `<agent>` and `<agent>_test`. The first is followed by a rinse and a check. */
function buildAgentSteps(
  agent: CleaningAgent,
  overrides: Partial<StepRecord> = {}
): Content['steps'] {
  const testId = `${agent}_test`;
  return {
    [testId]: buildStepRecord('spot_test', agent, ANY_ITEM),
    [agent]: buildStepRecord('apply', agent, {
      ...ANY_ITEM,
      testIds: [testId],
      followUpListIds: ['rinse', 'check'],
      ...overrides,
    }),
  };
}

function buildStepRecords(): Content['steps'] {
  return {
    ...buildAgentSteps('dish_soap', { supplyIds: ['dish_soap', 'cloth'] }),
    ...buildAgentSteps('vinegar', {
      supplyIds: ['vinegar', 'cloth'],
      warningIds: ['never_mix'],
      stopConditionIds: ['dye_runs'],
    }),
    ...buildAgentSteps('laundry_detergent'),
    ...buildAgentSteps('prewash_remover'),
    ...buildAgentSteps('citric_acid'),
    ...buildAgentSteps('oxygen_bleach'),
    ...buildAgentSteps('peroxide'),
    ...buildAgentSteps('alcohol'),
    ...buildAgentSteps('acetone'),
    blot: buildStepRecord('prepare', null, ANY_ITEM),
    label_check: buildStepRecord('prepare', null, { materials: ['upholstery_removable_cover'] }),
    water_test: buildStepRecord('spot_test', null, ANY_ITEM),
    rinse: buildStepRecord('rinse'),
    blot_rinse: buildStepRecord('rinse', null, { ...ANY_ITEM, technique: 'mist', urgent: true }),
    remover_rinse: buildStepRecord('rinse', null, { urgent: true }),
    patch_rinse: buildStepRecord('rinse', null, { urgent: true }),
    skipped_rinse: buildStepRecord('rinse', null, { urgent: true }),
    water_soak: buildStepRecord('rinse', null, { technique: 'soak' }),
    check: buildStepRecord('check', null, ANY_ITEM),
    wash: buildStepRecord('wash', 'laundry_detergent', { technique: 'machine_wash' }),
    warm_wash: buildStepRecord('wash', 'wool_wash', {
      usesHeat: true,
      requiresStainGone: true,
      supplyIds: ['wool_wash'],
    }),
    tumble_dry: buildStepRecord('dry', null, { usesHeat: true, items: ['down'] }),
    dry: buildStepRecord('dry', null, ANY_ITEM),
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

function buildProduct(id: ProductId): Product {
  const text = buildLocalText(id);
  return {
    id,
    titles: text,
    aliases: { en: [], ru: [] },
    pack: { shape: 'bottle', color: '#3FA35B' },
    summary: text,
    packaging: { us: text, uk: text, russia: text },
    cautions: [text],
    substituteAdvice: text,
    substituteIds: [],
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
    sharedSteps: buildSharedSteps(),
    steps: buildStepRecords(),
    stepLists: {
      rinse: ['rinse', 'blot_rinse'],
      check: ['check'],
      no_product: ['water_soak'],
      wash: ['wash'],
      warm_wash: ['warm_wash', 'wash'],
      dry: ['tumble_dry', 'dry'],
    },
    immediateActions: {
      blot: { ...buildLocalText('Blot'), technique: 'blot' },
      apply_nothing: { ...buildLocalText('Apply nothing'), technique: 'leave' },
    },
    awayAdvice: { cold_water: { text: buildLocalText('Dab with water'), technique: 'sponge' } },
    avoidances: { salt: buildLocalText('Salt'), rubbing: buildLocalText('Rubbing') },
    supplies: {
      cloth: buildLocalText('Cloth'),
      dish_soap: { ...buildLocalText('Dish soap'), agent: 'dish_soap' },
      vinegar: { ...buildLocalText('Vinegar'), agent: 'vinegar' },
      wool_wash: { ...buildLocalText('Wool wash'), agent: 'wool_wash' },
    },
    warnings: { never_mix: buildLocalText('Never mix') },
    stopConditions: { dye_runs: { text: buildLocalText('Stop if dye runs'), reason: 'user_stop' } },
    products: Object.fromEntries(
      PRODUCT_IDS.map(id => [id, buildProduct(id)])
    ) as Content['products'],
    ...overrides,
  };
}

/** Returns the content of buildContent with overrides applied to its one treatment. */
export function buildContentWithTreatment(overrides: Partial<Treatment>): Content {
  return buildContent({ treatments: { tannin: buildTreatment(overrides) } });
}
