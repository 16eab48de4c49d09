import {
  COVER_CODES,
  FIBRE_CODES,
  WASH_INSTRUCTIONS,
  type CareLabel,
  type FibreCode,
} from '@/stains/interfaces/care-label.interface';
import {
  CLEANING_AGENTS,
  type CleaningAgent,
  type MaterialCode,
} from '@/stains/interfaces/codes.interface';
import { applyElastaneLimit, interpretCareLabel } from '@/stains/rules/care-label.rule';
import { applyCareLabel } from '@/stains/rules/effective-draft.rule';
import { EMPTY_DRAFT, getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildCareLabel } from '../support/content-builders';
import { content } from './support/bundled-content';
import { getRating } from './support/fabric-table';
import {
  deduplicateScenarios,
  listScenarios,
  listStepViolations,
  type Scenario,
} from './support/scenarios';
import { listViolations } from './support/violations';

type FabricAnswers = Pick<Scenario['answers'], 'material' | 'delicate' | 'dryCleanOnly'>;

/** One fibre decides each result, so a longer label gives the result of one of its subsets. */
const MAX_FIBRE_COUNT = 4;

function listForbiddenAgents(material: MaterialCode): CleaningAgent[] {
  return CLEANING_AGENTS.filter(agent => getRating(agent, material) === 'N');
}

const HARMFUL_AGENTS: [FibreCode, CleaningAgent[]][] = [
  ['polyamide', listForbiddenAgents('nylon')],
  ['wool', listForbiddenAgents('wool')],
  ['cashmere', listForbiddenAgents('wool')],
  ['silk', listForbiddenAgents('silk')],
  ['other', listForbiddenAgents('unknown')],
  ['viscose', ['vinegar', 'citric_acid', 'alcohol']],
  ['lyocell', ['vinegar', 'citric_acid', 'alcohol']],
  ['acetate', ['vinegar', 'citric_acid', 'alcohol', 'acetone']],
  ['acrylic', ['alcohol', 'acetone']],
];

/** Returns every subset of FIBRE_CODES with at most MAX_FIBRE_COUNT members. */
function listFibreSubsets(): FibreCode[][] {
  const subsets: FibreCode[][] = [[]];
  for (const fibre of FIBRE_CODES) {
    const extendable = subsets.filter(subset => subset.length < MAX_FIBRE_COUNT);
    subsets.push(...extendable.map(subset => [...subset, fibre]));
  }
  return subsets;
}

const labels: CareLabel[] = listFibreSubsets().flatMap(fibres =>
  [null, ...WASH_INSTRUCTIONS].flatMap(washInstruction =>
    [null, ...COVER_CODES].map(coverCode => ({ fibres, washInstruction, coverCode }))
  )
);
const scenarios = listScenarios();

function getFabricKey({ material, delicate, dryCleanOnly }: FabricAnswers): string {
  return `${material} ${delicate} ${dryCleanOnly}`;
}

function listFabricScenarios(fabrics: FabricAnswers[]): Scenario[] {
  const fabricKeys = new Set(fabrics.map(getFabricKey));
  return deduplicateScenarios(
    scenarios.filter(({ answers }) => fabricKeys.has(getFabricKey(answers)))
  );
}

/** Returns every guide that some label for which isMatch is true can lead to. */
function listLabelScenarios(isMatch: (label: CareLabel) => boolean): Scenario[] {
  return listFabricScenarios(
    labels.filter(isMatch).flatMap(label => interpretCareLabel(label) ?? [])
  );
}

function listFibreScenarios(fibre: FibreCode): Scenario[] {
  return listLabelScenarios(label => label.fibres.includes(fibre));
}

describe.each(HARMFUL_AGENTS)('a label with %s', (fibre, harmfulAgents) => {
  const fibreScenarios = listFibreScenarios(fibre);

  test('can lead to a guide', () => {
    expect(fibreScenarios.length).toBeGreaterThan(0);
  });

  test('never leads to an agent that harms the fibre', () => {
    const violations = listStepViolations(fibreScenarios, step =>
      harmfulAgents.some(agent => agent === step.cleaningAgent)
    );

    expect(violations).toEqual([]);
  });
});

test('a label with elastane never leads to acetone, whatever the other answers are', () => {
  const label = buildCareLabel({ fibres: ['elastane'] });

  const violations = listViolations(deduplicateScenarios(scenarios), ({ answers }) => {
    const result = evaluateTriage(content, applyElastaneLimit(content, answers, label));
    const steps = result.kind === 'guide' ? result.guide.steps : [];
    return steps.some(step => step.cleaningAgent === 'acetone');
  });

  expect(violations).toEqual([]);
});

test.each<MaterialCode>(['denim', 'upholstery_removable_cover'])(
  'no label with up to 2 fibres leads to an agent that is rated N for the draft material %s',
  material => {
    const draft = { ...EMPTY_DRAFT, material };
    const fabrics = labels
      .filter(label => label.fibres.length <= 2)
      .map(label => getDraftAnswers(applyCareLabel(content, draft, label).draft));

    const violations = listStepViolations(listFabricScenarios(fabrics), step =>
      listForbiddenAgents(material).some(agent => agent === step.cleaningAgent)
    );

    expect(violations).toEqual([]);
  }
);

test.each<FibreCode>(['leather', 'suede', 'fur'])('a label with %s leads to no guide', fibre => {
  expect(listFibreScenarios(fibre).length).toBe(0);
});

test.each(['do_not_wash', 'dry_clean_only', 'S', 'X'])(
  'a label that says %s leads to no guide',
  code => {
    const labelScenarios = listLabelScenarios(
      label => label.washInstruction === code || label.coverCode === code
    );

    expect(labelScenarios.length).toBe(0);
  }
);
