import { LANGUAGES } from '@/interfaces/locale.interface';
import { content, stepRecords } from './support/bundled-content';
import { matchesAnyLanguage, type LocalPattern } from './support/prose';
import { allTexts } from './support/texts';
import { listViolations } from './support/violations';

const METRIC_PATTERN: LocalPattern = {
  en: /\d\s?(°C|(ml|l|g|kg|mm|cm|m)\b)|\b(milli)?lit(re|er)s?\b|\b(centi)?met(re|er)s?\b/i,
  ru: /\d\s?(°[CС]|(мл|л|г|кг|мм|см|м)(?![а-яё]))|(?<![а-яё])(милли|санти)?(литр|метр)/i,
};
const US_PATTERN: LocalPattern = {
  en: /°F|\b(tsp|tbsp|cups?|oz|pints?|qt|quarts?|gal|gallons?|lb|inch|inches|ft|feet)\b|[\d½¼]\s?in\b/i,
  ru: /°F|[чт]\.\sл\.|стакан|чаш|унц|пинт|кварт|галлон|фунт|дюйм|фут/i,
};
const STOP_CONDITION_PATTERN: LocalPattern = { en: /^Stop if /, ru: /\? Остановиться$/ };
const PRODUCT_LIMIT_PATTERN = /metal|zip|bleach|dyed|elastane|spandex/i;

const stopConditions = Object.entries(content.stopConditions).map(([id, condition]) => ({
  id,
  ...condition,
}));
const amounts = stepRecords.flatMap(step =>
  (step.amounts ?? []).map(amount => ({ id: `${step.id} "${amount.metric.en}"`, ...amount }))
);

function countWords(line: string): number {
  return line.split(/\s+/).filter(word => /[\p{L}\d]/u.test(word)).length;
}

describe.each(LANGUAGES)('%s steps', language => {
  test('have at most 4 lines', () => {
    expect(
      listViolations(stepRecords, ({ text }) => text[language].split('\n').length > 4)
    ).toEqual([]);
  });

  test('have at most 14 words in a line', () => {
    const violations = listViolations(stepRecords, ({ text }) =>
      text[language].split('\n').some(line => countWords(line) > 14)
    );

    expect(violations).toEqual([]);
  });

  test('give a metric amount outside the amounts row only together with a US one', () => {
    const violations = listViolations(
      allTexts,
      ({ text }) =>
        METRIC_PATTERN[language].test(text[language]) && !US_PATTERN[language].test(text[language])
    );

    expect(violations).toEqual([]);
  });

  test('word each stop condition as a button', () => {
    const violations = listViolations(
      stopConditions,
      ({ text }) => !STOP_CONDITION_PATTERN[language].test(text[language])
    );

    expect(violations).toEqual([]);
  });
});

describe('amounts', () => {
  test('a step has at most 3', () => {
    expect(listViolations(stepRecords, step => (step.amounts ?? []).length > 3)).toEqual([]);
  });

  test('a US value has no metric unit', () => {
    expect(listViolations(amounts, ({ us }) => matchesAnyLanguage(us, METRIC_PATTERN))).toEqual([]);
  });

  test('a temperature in °F is within 3 degrees of the one in °C', () => {
    const violations = listViolations(
      amounts.filter(({ metric }) => metric.en.includes('°C')),
      ({ metric, us }) => !(Math.abs(parseFloat(metric.en) * 1.8 + 32 - parseFloat(us.en)) <= 3)
    );

    expect(violations).toEqual([]);
  });
});

describe('warnings and stop conditions', () => {
  test('a step has at most one warning', () => {
    expect(listViolations(stepRecords, step => step.warningIds.length > 1)).toEqual([]);
  });

  test('a step has at most 2 stop conditions', () => {
    expect(listViolations(stepRecords, step => step.stopConditionIds.length > 2)).toEqual([]);
  });

  test('a reason not to use one product is no stop condition', () => {
    expect(
      listViolations(stopConditions, ({ text }) => PRODUCT_LIMIT_PATTERN.test(text.en))
    ).toEqual([]);
  });

  test('a step with an agent stops only for harm to the fabric or to a person', () => {
    const violations = listViolations(
      stepRecords.filter(step => step.kind === 'apply' && step.cleaningAgent !== null),
      step =>
        step.stopConditionIds.some(
          id => !['user_stop', 'human_exposure'].includes(content.stopConditions[id].reason)
        )
    );

    expect(violations).toEqual([]);
  });
});

describe('metadata', () => {
  test('a soak has a first check and a maximum that is no shorter', () => {
    const violations = listViolations(
      stepRecords.filter(step => step.technique === 'soak' && step.kind !== 'rinse'),
      ({ timerSeconds, maxTimerSeconds = 0 }) =>
        timerSeconds === null || maxTimerSeconds < timerSeconds
    );

    expect(violations).toEqual([]);
  });

  test('the supplies of a step hold its agent and no other', () => {
    const violations = listViolations(stepRecords, ({ supplyIds, cleaningAgent }) => {
      const agents = new Set(supplyIds.flatMap(id => content.supplies[id].agent ?? []));
      return [...agents].join() !== (cleaningAgent ?? '');
    });

    expect(violations).toEqual([]);
  });

  test('testIds name spot tests of the agent of their step', () => {
    const violations = listViolations(stepRecords, ({ testIds = [], cleaningAgent }) =>
      testIds
        .map(id => content.steps[id])
        .some(test => test.kind !== 'spot_test' || test.cleaningAgent !== cleaningAgent)
    );

    expect(violations).toEqual([]);
  });

  test('a follow-up has no agent, because it is neither tested nor replaced', () => {
    const violations = listViolations(stepRecords, ({ followUpListIds = [] }) =>
      followUpListIds
        .flatMap(listId => content.stepLists[listId])
        .some(id => content.steps[id].cleaningAgent !== null)
    );

    expect(violations).toEqual([]);
  });

  test('an urgent step has no agent', () => {
    expect(
      listViolations(stepRecords, step => step.urgent === true && step.cleaningAgent !== null)
    ).toEqual([]);
  });

  test('only a check has a branch', () => {
    expect(
      listViolations(stepRecords, step => step.branch !== undefined && step.kind !== 'check')
    ).toEqual([]);
  });
});
