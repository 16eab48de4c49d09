import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { listMaterials } from '../support/agent-table';
import { matchesAnyLanguage, namesAnyAgent } from '../support/prose';
import { listScenarioViolations, listStepViolations } from '../support/scenario';
import { createStepMatcher, isRinseOnly, usesAgent, wetsStain } from '../support/step-properties';
import { listStepTexts } from '../support/texts';
import { scenarios } from './enumeration';

const HEAT_PATTERN = {
  en: /\bhot\b|boil|dryer|tumble|machine.dr[iy]/i,
  ru: /горяч|кипят|сушильн|сушилк|машинн\S* сушк|(?<![а-яё])фен(а|ом)?(?![а-яё])/i,
};
const DELICATE_AGENTS: CleaningAgent[] = [
  'dish_soap',
  'wool_wash',
  'ice',
  'absorbent',
  'dry_baking_soda',
];

const mentionsHeat = createStepMatcher(record =>
  listStepTexts(record).some(text => matchesAnyLanguage(text, HEAT_PATTERN))
);
const mentionsAgent = createStepMatcher(record => namesAnyAgent(record.text));

describe('after heat', () => {
  const heated = scenarios.filter(({ answers }) => answers.heatExposed);

  test('no step uses heat', () => {
    expect(listStepViolations(heated, step => step.usesHeat)).toEqual([]);
  });

  test('no step, warning or stop condition mentions hot water or a dryer', () => {
    expect(listStepViolations(heated, mentionsHeat)).toEqual([]);
  });

  test('the heat warning is shown', () => {
    expect(
      listScenarioViolations(heated, ({ warnings }) => !warnings.includes('no_heat_drying'))
    ).toEqual([]);
  });
});

describe('after bleach', () => {
  const bleached = scenarios.filter(({ answers }) => answers.treatedWith === 'bleach');

  test('the rinse-only variant is selected', () => {
    expect(listScenarioViolations(bleached, scenario => !isRinseOnly(scenario))).toEqual([]);
  });

  test('no step has a cleaning agent', () => {
    expect(listStepViolations(bleached, step => step.cleaningAgent !== null)).toEqual([]);
  });

  test('no step text names a cleaning agent', () => {
    expect(listStepViolations(bleached, mentionsAgent)).toEqual([]);
  });
});

describe('after bleach or a commercial remover', () => {
  const treated = scenarios.filter(
    ({ answers: { treatedWith } }) =>
      treatedWith === 'bleach' || treatedWith === 'commercial_remover'
  );

  test('a rinse precedes every test, agent and other use of water', () => {
    const violations = listScenarioViolations(treated, ({ steps }) => {
      const firstStep = steps.find(
        step => step.requiresSpotTest || step.cleaningAgent !== null || wetsStain(step)
      );
      return firstStep?.kind !== 'rinse' || firstStep.cleaningAgent !== null;
    });

    expect(violations).toEqual([]);
  });

  test('the rinse-first warning is shown', () => {
    expect(
      listScenarioViolations(treated, ({ warnings }) => !warnings.includes('rinse_first'))
    ).toEqual([]);
  });
});

describe('on a delicate item', () => {
  const delicate = scenarios.filter(({ answers }) => answers.delicate);

  test('no step uses heat', () => {
    expect(listStepViolations(delicate, step => step.usesHeat)).toEqual([]);
  });

  test('no step uses the washing machine', () => {
    expect(listStepViolations(delicate, step => step.technique === 'machine_wash')).toEqual([]);
  });

  test('only dish soap, wool wash, ice and dry absorbent are used', () => {
    const violations = listStepViolations(
      delicate,
      step => step.cleaningAgent !== null && !usesAgent(step, DELICATE_AGENTS)
    );

    expect(violations).toEqual([]);
  });

  test('silk and wool get no guide', () => {
    const violations = listScenarioViolations(delicate, ({ answers }) =>
      listMaterials(answers).some(material => material === 'silk' || material === 'wool')
    );

    expect(violations).toEqual([]);
  });
});
