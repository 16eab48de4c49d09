import type { Case } from '@/stains/interfaces/case.interface';
import { buildLogEntry } from '@/stains/rules/case-log.rule';
import { applyProductSkip } from '@/stains/rules/product-exclusion.rule';
import { listResidueProducts, listUserProducts } from '@/stains/rules/residue.rule';
import { applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep, buildStep } from '../support/case-builders';
import { reopenLastStep } from '../support/case-events';

describe('listResidueProducts', () => {
  test.each([
    ['blot', []],
    ['dish_soap', ['soap']],
    ['vinegar_test', ['soap']],
    ['vinegar_rinse', ['soap', 'vinegar']],
    ['wash', ['soap', 'vinegar']],
    ['dry', ['soap']],
  ])('at step %s returns %j', (stepId, expectedProducts) => {
    expect(listResidueProducts(buildCaseAtStep(stepId))).toEqual(expectedProducts);
  });

  test('omits the product of a soak that was not started', () => {
    expect(listResidueProducts(buildCaseAtStep('vinegar'))).toEqual(['soap']);
  });

  test('includes the product of a started soak', () => {
    const stainCase = applyStepStart(buildCaseAtStep('vinegar'), getTimeAfter(0));

    expect(listResidueProducts(stainCase)).toContain('vinegar');
  });

  test('keeps the chips of the case until a wash', () => {
    const stainCase = buildCaseAtStep('check', { treatedProducts: ['salt'] });

    expect(listResidueProducts(stainCase)).toEqual(['soap', 'salt']);
  });

  test('includes a product that was skipped at its application', () => {
    const stainCase = applyProductSkip(
      FAKE_CONTENT,
      buildCaseAtStep('vinegar'),
      'vinegar',
      getTimeAfter(0)
    );

    expect(listResidueProducts(stainCase)).toContain('vinegar');
  });

  test('includes a product whose application was reopened', () => {
    const stainCase = reopenLastStep(reopenLastStep(buildCaseAtStep('vinegar_rinse')));

    expect(listResidueProducts(stainCase)).toContain('vinegar');
  });

  test.each(['enzyme_cleaner', 'glycerin'] as const)('returns soap for %s', cleaningAgent => {
    const log = [
      buildLogEntry('step_completed', buildStep('apply', { cleaningAgent }), getTimeAfter(0)),
    ];

    expect(listResidueProducts(buildCase({ log }))).toEqual(['soap']);
  });

  test('ignores a wash that was reopened', () => {
    expect(listResidueProducts(reopenLastStep(buildCaseAtStep('dry')))).toContain('vinegar');
  });

  test('ignores a wash of an item that is not laundered', () => {
    expect(listResidueProducts({ ...buildCaseAtStep(null), item: 'shoes' })).toContain('vinegar');
  });

  test.each(['bleach', 'unknown'] as const)('keeps %s after a logged wash', product => {
    const stainCase: Case = {
      ...buildCaseAtStep(null),
      treatedWith: product,
      treatedProducts: [product],
    };

    expect(listResidueProducts(stainCase)).toContain(product);
  });
});

describe('listUserProducts', () => {
  test('omits a chip that stands for an agent of an earlier guide', () => {
    const stainCase = buildCase({
      previousAgents: ['oxygen_bleach'],
      treatedProducts: ['commercial_remover', 'salt'],
    });

    expect(listUserProducts(stainCase)).toEqual(['salt']);
  });

  test('includes the chips of earlier attempts', () => {
    const stainCase = buildCase({ previousProducts: ['bleach'], treatedProducts: ['soap'] });

    expect(listUserProducts(stainCase)).toEqual(['bleach', 'soap']);
  });
});
