import {
  CLUE_COLORS,
  CLUE_CONTEXTS,
  CLUE_TEXTURES,
  type ClueColor,
  type ClueContext,
  type ClueTexture,
  type StainClues,
} from '@/stains/interfaces/stain-clues.interface';
import { suggestStains } from '@/stains/rules/stain-clues.rule';
import { content } from './support/bundled-content';
import { listViolations } from './support/violations';

function suggestStainIds(clues: Partial<StainClues>): string[] {
  const stains = suggestStains(content, { color: null, texture: null, context: null, ...clues });
  return stains.map(stain => stain.id);
}

test.each<[ClueColor | null, ClueTexture | null, ClueContext | null, string]>([
  ['colorless', 'greasy', 'front', 'cooking_oil'],
  ['yellow', 'flat', 'collar_underarm', 'sweat'],
  ['yellow', 'flat', 'after_storage', 'yellowing'],
  ['orange', 'speckled', 'after_wash', 'general_rust'],
  ['white', 'powdery', 'knees_hem', 'road_salt'],
  ['purple_blue', null, 'pocket', 'ballpoint_ink'],
  ['green', null, null, 'grass'],
  ['faded', null, null, 'bleach_damage'],
  ['faded', 'flat', 'bedding', 'benzoyl_peroxide'],
  ['black_grey', 'speckled', 'after_storage', 'general_mold'],
])('color=%s, texture=%s, context=%s ranks %s first', (color, texture, context, expected) => {
  expect(suggestStainIds({ color, texture, context })[0]).toBe(expected);
});

test('suggests nothing without a clue', () => {
  expect(suggestStainIds({})).toEqual([]);
});

test('drops an entry that matches only the color when another matches every clue', () => {
  const stainIds = suggestStainIds({ color: 'green', texture: 'speckled', context: 'after_wash' });

  expect(stainIds).not.toContain('grass');
});

describe('for every combination with at least one clue', () => {
  const combinations = [null, ...CLUE_COLORS]
    .flatMap(color => [null, ...CLUE_TEXTURES].map(texture => ({ color, texture })))
    .flatMap(clues => [null, ...CLUE_CONTEXTS].map(context => ({ ...clues, context })))
    .filter(clues => Object.values(clues).some(clue => clue !== null))
    .map(clues => ({ ...clues, id: JSON.stringify(clues), stains: suggestStains(content, clues) }));

  test('suggests 1 to 5 entries', () => {
    expect(
      listViolations(combinations, ({ stains }) => stains.length < 1 || stains.length > 5)
    ).toEqual([]);
  });

  test('never suggests unknown_stain', () => {
    expect(
      listViolations(combinations, ({ stains }) => stains.some(({ id }) => id === 'unknown_stain'))
    ).toEqual([]);
  });

  test('suggests only damage entries for a faded patch', () => {
    const violations = listViolations(
      combinations.filter(({ color }) => color === 'faded'),
      ({ stains }) => stains.some(stain => !stain.stopCause || stain.stopKind !== 'damage')
    );

    expect(violations).toEqual([]);
  });

  test('suggests mold for specks of any hue after storage', () => {
    const storageSpecks = combinations
      .filter(({ texture, context }) => texture === 'speckled' && context === 'after_storage')
      .filter(({ color }) => color !== 'faded' && color !== 'colorless');

    expect(
      listViolations(storageSpecks, ({ stains }) => !stains.some(({ id }) => id === 'general_mold'))
    ).toEqual([]);
  });
});
