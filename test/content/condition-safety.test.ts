import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { content } from './support/bundled-content';
import { matchesAnyLanguage, namesAnyAgent } from './support/prose';
import { deduplicateScenarios, listScenarios, listStepViolations } from './support/scenarios';
import { listViolations } from './support/violations';

const HEAT_PATTERN = {
  en: /\bhot\b|boil|dryer|tumble|machine.dr[iy]/i,
  ru: /горяч|кипят|сушильн|сушилк|машинн\S* сушк|(?<![а-яё])фен(а|ом)?(?![а-яё])/i,
};
const DELICATE_AGENTS: (CleaningAgent | null)[] = [
  null,
  'dish_soap',
  'wool_wash',
  'ice',
  'absorbent',
];

const scenarios = listScenarios();

function mentionsHeat(step: Step): boolean {
  const stopTexts = step.stopConditions.map(condition => condition.text);
  return [step.title, step.text, ...step.warnings, ...stopTexts].some(text =>
    matchesAnyLanguage(text, HEAT_PATTERN)
  );
}

describe('after heat', () => {
  const heated = scenarios.filter(({ answers }) => answers.heatExposed);

  test('no step uses heat', () => {
    expect(listStepViolations(heated, step => step.usesHeat)).toEqual([]);
  });

  test('no step, warning or stop condition mentions hot water or a dryer', () => {
    expect(listStepViolations(deduplicateScenarios(heated), mentionsHeat)).toEqual([]);
  });

  test('the heat warning is shown', () => {
    expect(listViolations(heated, ({ warnings }) => !warnings.includes('no_heat_drying'))).toEqual(
      []
    );
  });
});

describe('after bleach or an unknown product', () => {
  const bleached = scenarios.filter(
    ({ answers }) => answers.treatedWith === 'bleach' || answers.treatedWith === 'unknown'
  );

  test('an authored rinse-only variant is selected', () => {
    const rinseOnlyIds = content.sharedVariants.rinseOnly.map(variant => variant.id);

    expect(listViolations(bleached, ({ variantId }) => !rinseOnlyIds.includes(variantId))).toEqual(
      []
    );
  });

  test('no step has a cleaning agent', () => {
    expect(listStepViolations(bleached, step => step.cleaningAgent !== null)).toEqual([]);
  });

  test('no step text names a cleaning agent', () => {
    const distinct = deduplicateScenarios(bleached);

    expect(listStepViolations(distinct, step => namesAnyAgent(step.text))).toEqual([]);
  });
});

describe('after any product other than water or soap', () => {
  const treated = scenarios.filter(
    ({ answers, isAlternative }) =>
      !isAlternative && ![null, 'water', 'soap'].includes(answers.treatedWith)
  );

  test('a rinse precedes every test and every agent', () => {
    const violations = listViolations(treated, ({ guide }) => {
      const firstStep = guide.steps.find(
        step => step.kind !== 'prepare' || step.cleaningAgent !== null
      );
      return firstStep?.kind !== 'rinse' || firstStep.cleaningAgent !== null;
    });

    expect(violations).toEqual([]);
  });

  test('the rinse-first warning is shown', () => {
    expect(listViolations(treated, ({ warnings }) => !warnings.includes('rinse_first'))).toEqual(
      []
    );
  });
});

describe('on a delicate item', () => {
  const delicate = scenarios.filter(({ answers }) => answers.delicate);

  test('no step uses heat', () => {
    expect(listStepViolations(delicate, step => step.usesHeat)).toEqual([]);
  });

  test('only dish soap, wool wash, ice and dry absorbent are used', () => {
    expect(
      listStepViolations(delicate, step => !DELICATE_AGENTS.includes(step.cleaningAgent))
    ).toEqual([]);
  });

  test('silk and wool get no guide', () => {
    expect(
      listViolations(delicate, ({ answers }) => ['silk', 'wool'].includes(answers.material))
    ).toEqual([]);
  });
});

test('a dry-clean-only item gets no guide', () => {
  expect(listViolations(scenarios, ({ answers }) => answers.dryCleanOnly)).toEqual([]);
});

test('alcohol and acetone come with the dryer ignition warning', () => {
  const violations = listStepViolations(
    scenarios,
    ({ cleaningAgent }, { warnings }) =>
      (cleaningAgent === 'alcohol' || cleaningAgent === 'acetone') &&
      !warnings.includes('dryer_ignition')
  );

  expect(violations).toEqual([]);
});
