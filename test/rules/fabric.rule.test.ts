import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { allowsRunningWater, findFabricStopReason } from '@/stains/rules/fabric.rule';
import { buildTriageAnswers } from '../support/answer-builders';

describe.each<Partial<TriageAnswers>>([
  { material: 'silk' },
  { fibres: ['cotton', 'viscose'] },
  { fibres: ['jute'] },
])('%j', composition => {
  test('stops on an item that is not laundered', () => {
    const fabric = buildTriageAnswers({ ...composition, item: 'carpet' });

    expect(findFabricStopReason(fabric)).toBe('no_safe_guide');
  });

  test('does not stop on clothes', () => {
    expect(findFabricStopReason(buildTriageAnswers(composition))).toBeNull();
  });
});

test.each<[Partial<TriageAnswers>, boolean]>([
  [{ item: 'washable' }, true],
  [{ item: 'down' }, false],
  [{ material: 'upholstery_removable_cover' }, false],
])('allowsRunningWater for %j is %s', (answers, expected) => {
  expect(allowsRunningWater(buildTriageAnswers(answers))).toBe(expected);
});
