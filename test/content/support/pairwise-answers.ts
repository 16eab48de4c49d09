import fc from 'fast-check';
import { getHighestRiskCode } from '@/stains/rules/treated-products.rule';
import { ANSWER_NAMES, ANSWER_VALUES, type Answers } from './answer-values';

const CANDIDATE_COUNT = 4000;

/** Each stain gets every row, and treatedProducts decides treatedWith. */
const PAIRED_NAMES = ANSWER_NAMES.filter(name => name !== 'stainId' && name !== 'treatedWith');

/** Returns `<name>=<value>` for value, or for each member if it is a list. */
function listAssignments(name: keyof Answers, value: unknown): string[] {
  return [value].flat().map(member => `${name}=${member}`);
}

function listPairs(assignments: string[]): string[] {
  return assignments.flatMap((first, index) =>
    assignments.slice(index + 1).map(second => `${first} ${second}`)
  );
}

/** Returns every pair of values of two answers, and every pair of members of one list. */
function listRequiredPairs(): string[] {
  const values = PAIRED_NAMES.flatMap(name =>
    ANSWER_VALUES[name].map(value => listAssignments(name, value))
  );
  const isOfOneAnswer = (pair: string) => /^(\w+)=\w+ \1=/.test(pair);
  const allPairs = listPairs([...new Set(values.flat())]);
  return [...allPairs.filter(pair => !isOfOneAnswer(pair)), ...values.flatMap(listPairs)];
}

function sampleAnswers(): Answers[] {
  const arbitraries = ANSWER_NAMES.map(name => [
    name,
    fc.constantFrom<unknown>(...ANSWER_VALUES[name]),
  ]);
  return fc.sample(fc.record<Answers>(Object.fromEntries(arbitraries)), {
    numRuns: CANDIDATE_COUNT,
    seed: 1,
    unbiased: true,
  });
}

/** Returns a covering array: each pair of listRequiredPairs occurs in at least one row. */
export function listPairwiseAnswers(): Answers[] {
  const uncoveredPairs = new Set(listRequiredPairs());
  const rows: Answers[] = [];
  for (const answers of sampleAnswers()) {
    const pairs = listPairs(PAIRED_NAMES.flatMap(name => listAssignments(name, answers[name])));
    if (pairs.some(pair => uncoveredPairs.has(pair))) {
      pairs.forEach(pair => uncoveredPairs.delete(pair));
      rows.push({ ...answers, treatedWith: getHighestRiskCode(answers.treatedProducts) });
    }
    if (uncoveredPairs.size === 0) {
      return rows;
    }
  }
  throw new Error(`CANDIDATE_COUNT is too low: uncoveredPairCount=${uncoveredPairs.size}`);
}
