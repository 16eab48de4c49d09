import { formatAnswers } from '../support/answer-values';
import { distinctStains } from '../support/bundled-content';
import { deduplicateByKey } from '../support/collections';
import { serializeResult } from '../support/serialize-result';
import { summarizeViolations } from '../support/violations';
import { inputClasses } from './enumeration';

test('the members of an input class get the same result', () => {
  const violations = inputClasses.flatMap((inputs, index) => {
    const { id: stainId } = distinctStains[index % distinctStains.length];
    const stainInputs = inputs.map(answers => ({ ...answers, stainId }));
    return deduplicateByKey(stainInputs, serializeResult).slice(1).map(formatAnswers);
  });

  expect(summarizeViolations(violations)).toEqual([]);
});
