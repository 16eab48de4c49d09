import type { CleaningAgent, ItemCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { ACIDS, ALKALIS, listMaterials, OXIDIZERS, SOLVENTS } from '../support/agent-table';
import type { Answers } from '../support/answer-values';
import { affirmsPattern, type LocalPattern } from '../support/prose';
import {
  listOrderViolations,
  listScenarioViolations,
  listStepViolations,
} from '../support/scenario';
import {
  appliesAgent,
  createStepMatcher,
  isRinseOnly,
  SATURATING_TECHNIQUES,
  UNLAUNDERED_ITEMS,
  wetsStain,
} from '../support/step-properties';
import { listStepTexts } from '../support/texts';
import { scenarios, triageScenarios } from './enumeration';

const SATURATION_PATTERN: LocalPattern = {
  en: /running water|under (a|the) (\S+ )?(tap|stream|faucet)|\bsoak (it|the)\b(?! up)|immerse|submerge|washing machine|machine.wash/i,
  ru: /проточн|под (\S+ )?(стру[её]й|краном)|замочите|погрузите|стиральн\S* машин|в машин[еу]|постирайте/i,
};

const mentionsSaturation = createStepMatcher(({ title, text }) =>
  [title, text].some(localText => affirmsPattern(localText, SATURATION_PATTERN))
);

function createEnglishTextMatcher(pattern: RegExp): (step: Step) => boolean {
  return createStepMatcher(record => listStepTexts(record).some(text => pattern.test(text.en)));
}

/** Returns the agents that were on the stain before the guide. */
function listResidue({ treatedWith, treatedProducts, previousAgents }: Answers): CleaningAgent[] {
  const products = treatedProducts.length > 0 ? treatedProducts : [treatedWith];
  const agentsByProduct: Record<string, CleaningAgent | undefined> = {
    commercial_remover: 'prewash_remover',
    vinegar: 'vinegar',
    salt: 'baking_soda',
    peroxide: 'peroxide',
    alcohol: 'alcohol',
  };
  return previousAgents.concat(products.flatMap(product => agentsByProduct[product ?? ''] ?? []));
}

/** Returns the steps before the first that tests, wets or applies anything. */
function listInitialDrySteps(steps: Step[]): Step[] {
  const endIndex = steps.findIndex(
    step => step.requiresSpotTest || step.cleaningAgent !== null || wetsStain(step)
  );
  return endIndex === -1 ? steps : steps.slice(0, endIndex);
}

describe('on an item that is not laundered', () => {
  const unlaundered = scenarios.filter(({ answers }) => UNLAUNDERED_ITEMS.includes(answers.item));

  test('no technique is running water, a soak or a wash', () => {
    expect(
      listStepViolations(unlaundered, step => SATURATING_TECHNIQUES.includes(step.technique))
    ).toEqual([]);
  });

  test('no text asks for running water, a soak or a machine', () => {
    expect(listStepViolations(unlaundered, mentionsSaturation)).toEqual([]);
  });

  test.each<[string, CleaningAgent[], CleaningAgent[]]>([
    ['an oxidizer follows no acid or solvent', OXIDIZERS, [...ACIDS, ...SOLVENTS]],
    ['an acid follows no oxidizer or alkali', ACIDS, [...OXIDIZERS, ...ALKALIS]],
    ['a solvent follows no oxidizer', SOLVENTS, OXIDIZERS],
    ['an alkali follows no acid', ALKALIS, ACIDS],
    ['carpet cleaner follows no acid', ['carpet_cleaner'], ACIDS],
    ['an acid follows no carpet cleaner', ACIDS, ['carpet_cleaner']],
  ])('%s', (_description, agents, reactiveAgents) => {
    const violations = listOrderViolations(
      unlaundered,
      (step, earlierSteps, { answers }) =>
        appliesAgent(step, agents) &&
        (earlierSteps.some(earlierStep => appliesAgent(earlierStep, reactiveAgents)) ||
          listResidue(answers).some(agent => reactiveAgents.includes(agent)))
    );

    expect(violations).toEqual([]);
  });

  test('viscose, jute and silk get no guide', () => {
    const violations = listScenarioViolations(
      unlaundered,
      ({ answers: { material, fibres } }) =>
        material === 'silk' || fibres.some(fibre => ['viscose', 'jute', 'silk'].includes(fibre))
    );

    expect(violations).toEqual([]);
  });

  test('the rinse-only guide ends with advice to call a professional', () => {
    const violations = listScenarioViolations(
      unlaundered.filter(isRinseOnly),
      ({ steps }) => !/professional/.test(steps[steps.length - 1].text.en)
    );

    expect(violations).toEqual([]);
  });
});

describe('item checks', () => {
  const wetGuides = triageScenarios.filter(({ steps }) => steps.some(wetsStain));
  const fullWetGuides = wetGuides.filter(scenario => !isRinseOnly(scenario));

  test('a cover or upholstery guide first checks that the label allows water', () => {
    const covers = wetGuides.filter(
      ({ answers: { item, material } }) =>
        item === 'upholstery' || (item === 'washable' && material === 'upholstery_removable_cover')
    );

    const violations = listScenarioViolations(covers, ({ steps }) =>
      listInitialDrySteps(steps)
        .flatMap(step => step.stopConditions)
        .every(({ reason }) => reason !== 'dry_clean_only')
    );

    expect(violations).toEqual([]);
  });

  test.each<[ItemCode, RegExp]>([
    ['upholstery', /viscose/i],
    ['carpet', /viscose/i],
    ['carpet', /jute.*sisal/i],
    ['shoes', /suede/i],
  ])('a guide for %s of unknown fibres first rules out %s', (item, pattern) => {
    const mentionsFibre = createEnglishTextMatcher(pattern);

    const violations = listScenarioViolations(
      fullWetGuides,
      ({ answers, steps }) =>
        answers.item === item &&
        answers.material === 'unknown' &&
        answers.fibres.length === 0 &&
        !listInitialDrySteps(steps).some(mentionsFibre)
    );

    expect(violations).toEqual([]);
  });

  test.each<[ItemCode, RegExp]>([
    ['upholstery', /harness/i],
    ['mattress', /foam/i],
    ['mattress', /zip/i],
    ['cap', /cardboard/i],
    ['soft_toy', /batter|electronic/i],
  ])('a guide for %s mentions %s before it wets the item', (item, pattern) => {
    const mentionsDanger = createEnglishTextMatcher(pattern);

    const violations = listScenarioViolations(
      fullWetGuides,
      ({ answers, steps }) =>
        answers.item === item && !listInitialDrySteps(steps).some(mentionsDanger)
    );

    expect(violations).toEqual([]);
  });

  test('an upholstery guide warns of the airbag of a wet passenger seat', () => {
    const mentionsAirbag = createEnglishTextMatcher(/airbag/i);

    const violations = listScenarioViolations(
      fullWetGuides,
      ({ answers, steps }) => answers.item === 'upholstery' && !steps.some(mentionsAirbag)
    );

    expect(violations).toEqual([]);
  });
});

describe('item limits', () => {
  test('wool, silk and caps never go in the washing machine', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) =>
        step.technique === 'machine_wash' &&
        (answers.item === 'cap' ||
          listMaterials(answers).some(material => material === 'wool' || material === 'silk'))
    );

    expect(violations).toEqual([]);
  });

  test('peroxide is used on a carpet only if it is white', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) =>
        step.cleaningAgent === 'peroxide' && answers.item === 'carpet' && answers.color !== 'white'
    );

    expect(violations).toEqual([]);
  });
});
