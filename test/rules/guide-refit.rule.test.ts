import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { refitGuide } from '@/stains/rules/guide-refit.rule';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import { applyProductSkip } from '@/stains/rules/product-exclusion.rule';
import { applyStepBack, applyStepEvent, applyStepStart } from '@/stains/rules/step-progress.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCase } from '../support/case-builders';
import { listRemainingStepIds } from '../support/case-events';
import { buildLocalText, buildStages } from '../support/content-builders';
import { buildContentWithSteps } from '../support/step-overrides';

const NOW = getTimeAfter(60);

function buildStagedContent(...stepIdLists: string[][]): Content {
  return buildContentWithSteps(
    {},
    { stages: buildStages(...stepIdLists), closingListIds: ['wash', 'dry'] }
  );
}

function answerSteps(content: Content, stainCase: Case, answers: StepAnswer[]): Case {
  return answers.reduce((currentCase, answer) => {
    const stepId = findCurrentStep(currentCase)?.id ?? '';
    return applyStepEvent(content, currentCase, { stepId, answer }, NOW);
  }, stainCase);
}

/** Starts buildCase(overrides) and answers its first steps. */
function startCase(content: Content, answers: StepAnswer[], overrides: Partial<Case> = {}): Case {
  return answerSteps(content, applyGuideStart(content, buildCase(overrides), [], NOW), answers);
}

test('a refit during the drying adds no wash after it', () => {
  const content = buildStagedContent(['wash']);
  const stainCase = applyStepStart(startCase(content, ['done']), NOW);

  expect(listRemainingStepIds(refitGuide(content, stainCase))).toEqual(['dry']);
});

test('a refit keeps a started wash whose detergent was skipped as a pretreatment', () => {
  const content = buildContentWithSteps(
    { wash: { followUpListIds: ['check'] } },
    { stages: buildStages(['wash']) }
  );
  const stainCase = startCase(content, [], { previousSkippedAgents: ['laundry_detergent'] });

  const refittedCase = refitGuide(content, applyStepStart(stainCase, NOW));

  expect(listRemainingStepIds(refittedCase)).toEqual(['wash', 'check', 'dry']);
});

test('a skipped application is still rinsed after going back and confirming a check', () => {
  const content = buildStagedContent(['dish_soap'], ['laundry_detergent']);
  const stainCase = startCase(content, ['done', 'done', 'no']);
  const skippedCase = applyProductSkip(content, stainCase, 'laundry_detergent', NOW);
  const reopenedCase = applyStepBack(content, skippedCase, 'check', NOW);

  expect(listRemainingStepIds(answerSteps(content, reopenedCase, ['yes']))[0]).toBe(
    'skipped_rinse'
  );
});

describe('an application that is skipped after a wash', () => {
  const content = buildStagedContent(['wash'], ['dish_soap']);
  const stainCase = startCase(content, ['done']);

  test.each([
    ['before its timer', stainCase],
    ['during its timer', applyStepStart(stainCase, NOW)],
  ])('%s is followed by another wash', (_description, currentCase) => {
    const skippedCase = applyProductSkip(content, currentCase, 'dish_soap', NOW);

    expect(listRemainingStepIds(skippedCase)).toContain('wash.2');
  });
});

test('a skipped solvent application keeps its own follow-ups', () => {
  const content = buildStagedContent(['alcohol']);

  const stainCase = applyProductSkip(content, startCase(content, ['passed']), 'alcohol', NOW);

  expect(listRemainingStepIds(stainCase).slice(0, 2)).toEqual(['rinse', 'check']);
});

test('skipping oxygen bleach also skips a product that may contain it', () => {
  const content = buildStagedContent(['oxygen_bleach', 'prewash_remover', 'dish_soap']);

  const stainCase = applyProductSkip(content, startCase(content, []), 'oxygen_bleach', NOW);

  expect(findCurrentStep(stainCase)?.id).toBe('dish_soap');
});

test('skipping oxygen bleach also removes a wash with a powder that may contain it', () => {
  const content = buildContentWithSteps(
    { wash: { cleaningAgent: 'washing_powder' } },
    { stages: buildStages(['oxygen_bleach']), closingListIds: ['wash', 'dry'] }
  );

  const stainCase = applyProductSkip(content, startCase(content, []), 'oxygen_bleach', NOW);

  expect(listRemainingStepIds(stainCase)).not.toContain('wash');
});

test.each([
  ['vinegar', 'citric_acid'],
  ['alcohol', 'acetone'],
  ['peroxide', 'oxygen_bleach'],
  ['peroxide', 'prewash_remover'],
])('a failed test of %s also removes %s', (failedId, harsherId) => {
  const content = buildStagedContent([failedId], [harsherId]);

  expect(listRemainingStepIds(startCase(content, ['failed']))).not.toContain(harsherId);
});

test('a failed test keeps a milder agent of the same family', () => {
  const content = buildStagedContent(['citric_acid', 'vinegar']);

  expect(listRemainingStepIds(startCase(content, ['failed']))).toContain('vinegar');
});

test('a started spot test stays when its product is marked missing', () => {
  const content = buildStagedContent(['vinegar']);
  const stainCase = applyStepStart(startCase(content, []), NOW);

  const refittedCase = refitGuide(content, { ...stainCase, missingAgents: ['vinegar'] });

  expect(findCurrentStep(refittedCase)?.id).toBe('vinegar_test');
});

test('a started application is only rinsed after going back and confirming a check', () => {
  const content = buildStagedContent(['dish_soap'], ['laundry_detergent']);
  const stainCase = applyStepStart(startCase(content, ['done', 'done', 'no']), NOW);
  const reopenedCase = applyStepBack(content, stainCase, 'check', NOW);

  expect(listRemainingStepIds(answerSteps(content, reopenedCase, ['yes']))).toEqual([
    'rinse.2',
    'wash',
    'dry',
  ]);
});

test('a started spot test stays after going back and confirming a check', () => {
  const content = buildStagedContent(['dish_soap'], ['vinegar']);
  const stainCase = applyStepStart(startCase(content, ['done', 'done', 'no']), NOW);
  const reopenedCase = applyStepBack(content, stainCase, 'check', NOW);

  expect(listRemainingStepIds(answerSteps(content, reopenedCase, ['yes']))).toEqual([
    'vinegar_test',
    'wash',
    'dry',
  ]);
});

describe('a confirmed check with a branch', () => {
  function confirmBranch(closingListIds: string[]): string[] {
    const labels = { yes: buildLocalText('Yes'), no: buildLocalText('No') };
    const content = buildContentWithSteps(
      { check: { branch: { labels, closingListIds } } },
      { opening: [['check']] }
    );
    return listRemainingStepIds(startCase(content, ['yes']));
  }

  test('replaces the stages and the closing steps', () => {
    expect(confirmBranch(['wash'])).toEqual(['wash']);
  });

  test('does not count as the stain being gone', () => {
    expect(confirmBranch(['warm_wash'])).not.toContain('warm_wash');
  });

  test('still rinses out an earlier product', () => {
    const stainCase = startCase(getBundledContent(), ['yes'], {
      item: 'upholstery',
      treatedWith: 'commercial_remover',
      treatedProducts: ['commercial_remover'],
    });

    expect(listRemainingStepIds(stainCase)).toEqual([
      'blot_rinse_earlier_product_seat',
      'surface_blot',
      'wipe_restraint',
      'air_dry_restraint',
    ]);
  });
});

describe('on a carpet', () => {
  const content = buildStagedContent(['vinegar', 'peroxide', 'dish_soap']);

  test('a product that was skipped at its test excludes no other', () => {
    const stainCase = startCase(content, [], { item: 'carpet' });

    expect(listRemainingStepIds(applyProductSkip(content, stainCase, 'vinegar', NOW))).toContain(
      'peroxide'
    );
  });

  test('a product that was skipped at its application excludes those that react with it', () => {
    const stainCase = startCase(content, ['passed'], { item: 'carpet' });

    expect(
      listRemainingStepIds(applyProductSkip(content, stainCase, 'vinegar', NOW))
    ).not.toContain('peroxide');
  });

  test('a product that is marked missing after its step started excludes those that react with it', () => {
    const stainCase = applyStepStart(startCase(content, ['passed'], { item: 'carpet' }), NOW);

    const refittedCase = refitGuide(content, { ...stainCase, missingAgents: ['vinegar'] });

    expect(listRemainingStepIds(refittedCase)).not.toContain('peroxide');
  });

  test('a product from before an earlier attempt excludes those that react with it', () => {
    const stainCase = startCase(content, [], { item: 'carpet', previousProducts: ['peroxide'] });

    expect(listRemainingStepIds(stainCase)).not.toContain('vinegar');
  });
});

describe('a wash after enzyme detergent was skipped', () => {
  function listWashAgents(missingAgents: CleaningAgent[]): Set<CleaningAgent | null> {
    const stainCase = buildCase({ stainId: 'blood', previousSkippedAgents: ['enzyme_detergent'] });
    const { guide } = applyGuideStart(getBundledContent(), stainCase, missingAgents, NOW);
    return new Set(
      guide?.steps.filter(step => step.kind === 'wash').map(step => step.cleaningAgent)
    );
  }

  test('uses another detergent', () => {
    expect(listWashAgents([])).toEqual(new Set(['laundry_detergent']));
  });

  test('uses it rather than plain water', () => {
    const otherAgents = CLEANING_AGENTS.filter(agent => agent !== 'enzyme_detergent');

    expect(listWashAgents(otherAgents)).toEqual(new Set(['enzyme_detergent']));
  });
});
