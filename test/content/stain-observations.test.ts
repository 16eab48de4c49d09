import {
  OBSERVATION_COLORS,
  OBSERVATION_CONTEXTS,
  OBSERVATION_TEXTURES,
  type ObservationColor,
  type ObservationContext,
  type ObservationTexture,
  type StainObservations,
} from '@/stains/interfaces/stain-observations.interface';
import { suggestStains } from '@/stains/rules/stain-observations.rule';
import { content } from './support/bundled-content';
import { listViolations } from './support/violations';

function suggestStainIds(observations: Partial<StainObservations>): string[] {
  const stains = suggestStains(content, {
    color: null,
    texture: null,
    context: null,
    ...observations,
  });
  return stains.map(stain => stain.id);
}

test.each<[ObservationColor | null, ObservationTexture | null, ObservationContext | null, string]>([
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

test('suggests nothing without an observation', () => {
  expect(suggestStainIds({})).toEqual([]);
});

test('drops an entry that matches only the color when another matches every observation', () => {
  const stainIds = suggestStainIds({ color: 'green', texture: 'speckled', context: 'after_wash' });

  expect(stainIds).not.toContain('grass');
});

describe('for every combination with at least one observation', () => {
  const combinations = [null, ...OBSERVATION_COLORS]
    .flatMap(color => [null, ...OBSERVATION_TEXTURES].map(texture => ({ color, texture })))
    .flatMap(observations =>
      [null, ...OBSERVATION_CONTEXTS].map(context => ({ ...observations, context }))
    )
    .filter(observations => Object.values(observations).some(observation => observation !== null))
    .map(observations => ({
      ...observations,
      id: JSON.stringify(observations),
      stains: suggestStains(content, observations),
    }));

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
