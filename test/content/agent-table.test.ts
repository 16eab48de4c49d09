import { FIBRE_CODES } from '@/stains/interfaces/care-label.interface';
import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import { getAgentRating } from '@/stains/rules/agent.rule';
import { getRating } from './support/agent-table';
import { ANSWER_VALUES, formatAnswers, listCombinations } from './support/answer-values';
import { summarizeViolations } from './support/violations';

// These tests also cover the cells that no bundled step uses.

const { item, material, color } = ANSWER_VALUES;
const fabrics = [
  ...listCombinations({ item, material, color }),
  ...listCombinations({ material, fibres: FIBRE_CODES.map(fibre => [fibre]) }),
];

describe.each(['water', 'heat', ...CLEANING_AGENTS] as const)('%s', row => {
  test('is forbidden wherever the sources rate it N', () => {
    const violations = fabrics.filter(
      fabric => getRating(row, fabric) === 'N' && getAgentRating(row, fabric) !== 'forbidden'
    );

    expect(summarizeViolations(violations.map(formatAnswers))).toEqual([]);
  });

  test('needs at least a spot test wherever the sources rate it T', () => {
    const violations = fabrics.filter(
      fabric => getRating(row, fabric) === 'T' && getAgentRating(row, fabric) === 'allowed'
    );

    expect(summarizeViolations(violations.map(formatAnswers))).toEqual([]);
  });
});
