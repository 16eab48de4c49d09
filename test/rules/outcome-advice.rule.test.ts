import { OUTCOMES, type Case } from '@/stains/interfaces/case.interface';
import { canStartNextAttempt, getOutcomeAdvice } from '@/stains/rules/outcome-advice.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { FAKE_CONTENT } from '../fakes/fake-content';
import {
  buildCase,
  buildCaseAtStep,
  buildStep,
  buildStoredGuide,
  buildTriageDraft,
} from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';
import { buildLocalText } from '../support/content-builders';
import { buildContentWithSteps } from '../support/step-overrides';

const AFTER_BLEACH: Partial<Case> = { treatedWith: 'bleach', treatedProducts: ['bleach'] };
const WITHOUT_PRODUCTS: Partial<Case> = {
  outcome: 'improved',
  missingAgents: ['dish_soap', 'vinegar', 'oxygen_bleach'],
};

function getAdvice(overrides: Partial<Case>) {
  return getOutcomeAdvice(FAKE_CONTENT, buildCase({ state: 'completed', ...overrides }));
}

test.each<[Partial<Case>, string]>([
  [{ outcome: 'removed' }, 'none'],
  [{ outcome: 'worse' }, 'stop'],
  [{ outcome: 'improved' }, 'next_attempt'],
  [{ outcome: 'unchanged' }, 'next_attempt'],
  [{ outcome: 'improved', unchangedCount: 1 }, 'next_attempt'],
  [{ outcome: 'unchanged', unchangedCount: 1 }, 'professional'],
  [{ outcome: 'unchanged', unchangedCount: 1, missingAgents: ['vinegar'] }, 'buy_product'],
  [{ outcome: 'unchanged', unchangedCount: 1, ...AFTER_BLEACH }, 'next_attempt'],
  [{ outcome: 'improved', item: 'carpet', ...AFTER_BLEACH }, 'professional'],
  [{ outcome: 'improved', previousFailedAgents: ['dish_soap'] }, 'professional'],
  [{ outcome: 'improved', stainId: 'removed_entry' }, 'professional'],
  [{ outcome: 'improved', item: 'down', ...AFTER_BLEACH }, 'professional'],
  [WITHOUT_PRODUCTS, 'buy_product'],
])('%j gives next=%s', (overrides, expectedAction) => {
  expect(getAdvice(overrides).next).toBe(expectedAction);
});

test('offers another attempt after a failed test that leaves a product', () => {
  const { log } = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');

  expect(getAdvice({ outcome: 'improved', log }).next).toBe('next_attempt');
});

test('offers no attempt after a failed test whose agent is not recorded', () => {
  const { log } = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');
  const unnamedLog = log.map(entry => ({ ...entry, agent: null }));

  expect(getAdvice({ outcome: 'improved', log: unnamedLog }).next).toBe('professional');
});

test('lists the missing agents that the next attempt would use', () => {
  expect(getAdvice(WITHOUT_PRODUCTS).agentsToBuy).toEqual(['dish_soap', 'vinegar']);
});

test('never lists a failed agent to buy', () => {
  const advice = getAdvice({ ...WITHOUT_PRODUCTS, previousFailedAgents: ['vinegar'] });

  expect(advice.agentsToBuy).toEqual(['dish_soap', 'oxygen_bleach']);
});

test.each([
  [['dish_soap', 'vinegar'], false],
  [['vinegar'], true],
] as const)('with %j still missing, canStartNextAttempt is %s', (missingAgents, expected) => {
  expect(canStartNextAttempt(getAdvice(WITHOUT_PRODUCTS), [...missingAgents])).toBe(expected);
});

test.each([
  ['washable', 'wash'],
  ['mattress', 'professional'],
] as const)('after the rinse-only guide on %s, residueRemoval is %s', (item, expectedRemoval) => {
  const advice = getAdvice({ outcome: 'removed', item, ...AFTER_BLEACH });

  expect(advice.residueRemoval).toBe(expectedRemoval);
});

describe('down that still smells after it was only aired and wiped', () => {
  function getDownAdvice(heatExposed: boolean, missingAgents: Case['missingAgents']) {
    const answers = {
      stainId: 'musty_smell',
      item: 'down',
      material: 'nylon',
      heatExposed,
    } as const;
    const stainCase = buildCase({
      ...answers,
      givenAnswers: buildTriageDraft(answers),
      state: 'completed',
      outcome: 'unchanged',
      missingAgents,
    });
    return getOutcomeAdvice(getBundledContent(), stainCase);
  }

  test('needs down wash if that was missing', () => {
    expect(getDownAdvice(false, ['down_wash', 'wool_wash'])).toMatchObject({
      next: 'buy_product',
      agentsToBuy: ['down_wash'],
    });
  });

  test('needs a professional if heat exposure rules out the wash', () => {
    expect(getDownAdvice(true, []).next).toBe('professional');
  });
});

test('keeps only the dryer warning', () => {
  const advice = getAdvice({ outcome: 'removed', warnings: ['rinse_first', 'dryer_ignition'] });

  expect(advice.warnings).toEqual(['dryer_ignition']);
});

describe('after a step with a resultMessage', () => {
  const resultMessage = { title: buildLocalText('Stop'), text: buildLocalText('Replace it') };
  const content = buildContentWithSteps({ dry: { resultMessage } }, {});
  const guide = buildStoredGuide({ steps: [buildStep('dry', { section: 'closing' })] });

  test.each(OUTCOMES)('that message is the only advice for the outcome %s', outcome => {
    const stainCase = buildCase({ state: 'completed', outcome, guide, ...AFTER_BLEACH });

    expect(getOutcomeAdvice(content, stainCase)).toMatchObject({
      message: resultMessage,
      next: 'none',
      residueRemoval: null,
    });
  });
});
