import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { findAwayAdvice } from '@/stains/rules/away-advice.rule';
import { buildCareLabel } from '../support/answer-builders';
import { buildTriageDraft } from '../support/case-builders';
import {
  buildContent,
  buildLocalText,
  buildStain,
  buildStopStain,
} from '../support/content-builders';

const CONTENT = buildContent({
  awayAdvice: {
    cold_water: {
      text: buildLocalText('Use water'),
      technique: 'sponge',
      withoutWater: { text: buildLocalText('No water'), technique: 'blot' },
    },
  },
});

function findText(answers: Partial<TriageDraft>, isWaterSafeConfirmed = false) {
  const draft = buildTriageDraft(answers);
  return findAwayAdvice(CONTENT, buildStain(), draft, isWaterSafeConfirmed)?.text.en ?? null;
}

describe('findAwayAdvice', () => {
  test.each<Partial<TriageDraft>>([
    { material: 'cotton' },
    { material: 'polycotton' },
    { material: 'nylon', item: 'waterproof' },
  ])('uses water for %j', answers => {
    expect(findText(answers)).toBe('Use water');
  });

  test.each<Partial<TriageDraft>>([
    { material: null },
    { material: 'unknown' },
    { material: 'blend' },
    { material: 'wool' },
    { material: 'silk' },
    { material: 'upholstery_removable_cover' },
    { delicate: true },
    { dryCleanOnly: true },
    { careLabel: buildCareLabel({ fibres: ['cotton', 'viscose'] }) },
    { item: 'down' },
    { item: 'shoes' },
    { item: 'cap' },
    { item: 'soft_toy' },
  ])('uses no water for %j', answers => {
    expect(findText(answers)).toBe('No water');
  });

  test.each<Partial<TriageDraft>>([
    { item: 'carpet' },
    { treated: true, treatedProducts: ['bleach'] },
    { treated: true, treatedProducts: ['unknown'] },
  ])('returns null for %j', answers => {
    expect(findText(answers)).toBeNull();
  });

  test('returns null for a stop entry', () => {
    expect(findAwayAdvice(CONTENT, buildStopStain(), buildTriageDraft())).toBeNull();
  });

  test.each([
    [null, 'Use water'],
    ['silk', 'No water'],
  ] as const)('with isWaterSafeConfirmed and material=%s returns "%s"', (material, expected) => {
    expect(findText({ material }, true)).toBe(expected);
  });
});
