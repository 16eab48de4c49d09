import { FIBRE_CODES } from '@/stains/interfaces/care-label.interface';
import {
  CLEANING_AGENTS,
  COLOR_CODES,
  ITEM_CODES,
  MATERIAL_CODES,
  TREATED_CODES,
  TREATED_PRODUCTS,
} from '@/stains/interfaces/codes.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { distinctStains } from './bundled-content';

export type Answers = Required<TriageAnswers>;
export type AnswerValues = { [Name in keyof Answers]: readonly Answers[Name][] };

/** Returns every subset of values with at most two members. */
export function listSmallSubsets<T>(values: readonly T[]): T[][] {
  const pairs = values.flatMap((first, index) =>
    values.slice(index + 1).map(second => [first, second])
  );
  return [[], ...values.map(value => [value]), ...pairs];
}

/**
 * The values of each answer that lead to different guides, the default first. all-inputs.test.ts
 * proves that each omitted value either stops or gives the result of a listed one.
 */
export const ANSWER_VALUES = {
  stainId: distinctStains.map(stain => stain.id),
  item: ITEM_CODES,
  material: MATERIAL_CODES,
  color: [null, ...COLOR_CODES.filter(color => color !== 'colored')],
  dryCleanOnly: [false],
  delicate: [false, true],
  fresh: [true, false],
  heatExposed: [false, true],
  treatedWith: [
    null,
    ...TREATED_CODES.filter(code => !['water', 'soap', 'unknown'].includes(code)),
  ],
  fibres: listSmallSubsets(
    FIBRE_CODES.filter(fibre => !['leather', 'suede', 'fur'].includes(fibre))
  ),
  treatedProducts: listSmallSubsets(
    TREATED_PRODUCTS.filter(product => product !== 'bleach' && product !== 'unknown')
  ),
  previousAgents: listSmallSubsets(CLEANING_AGENTS),
  excludedAgents: listSmallSubsets(CLEANING_AGENTS),
} satisfies AnswerValues;

export const ANSWER_NAMES = Object.keys(ANSWER_VALUES) as (keyof Answers)[];

export const DEFAULT_ANSWERS = Object.fromEntries(
  ANSWER_NAMES.map(name => [name, ANSWER_VALUES[name][0]])
) as Answers;

export const LIST_ANSWER_NAMES = ANSWER_NAMES.filter(name => Array.isArray(DEFAULT_ANSWERS[name]));
export const SINGLE_ANSWER_NAMES = ANSWER_NAMES.filter(
  name => name !== 'stainId' && !LIST_ANSWER_NAMES.includes(name)
);

/** Returns the Cartesian product of values. An answer that values omits has its default. */
export function listCombinations(values: Partial<AnswerValues>): Answers[] {
  let combinations = [DEFAULT_ANSWERS];
  for (const [name, options] of Object.entries(values)) {
    combinations = combinations.flatMap(answers =>
      options.map(value => ({ ...answers, [name]: value }))
    );
  }
  return combinations;
}

/** Returns the argument of `npm run content:print` that prints the guide for answers. */
export function formatAnswers(answers: Answers): string {
  const assignments = ANSWER_NAMES.filter(
    name => name !== 'stainId' && String(answers[name]) !== String(DEFAULT_ANSWERS[name])
  ).map(name => `${name}=${answers[name]}`);
  return `'${[answers.stainId, ...assignments].join(' ')}'`;
}
