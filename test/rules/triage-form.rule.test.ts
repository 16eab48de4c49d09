import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import {
  EXTENT_BY_TREATMENT,
  getExposureOverrides,
  listFabricSwitches,
  listMaterialTiles,
  type FabricSwitch,
} from '@/stains/rules/triage-form.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { buildCareLabel } from '../support/answer-builders';
import { buildTriageDraft } from '../support/case-builders';
import { buildStain, buildStopStain } from '../support/content-builders';

test('EXTENT_BY_TREATMENT names only bundled treatments', () => {
  const { treatments } = getBundledContent();

  expect(Object.keys(EXTENT_BY_TREATMENT).filter(id => !(id in treatments))).toEqual([]);
});

test('no treatment whose age is not asked has a variant for an age', () => {
  const { treatments } = getBundledContent();
  const variants = Object.keys(EXTENT_BY_TREATMENT).flatMap(id => treatments[id].variants);

  expect(variants.filter(({ conditions }) => 'fresh' in conditions)).toEqual([]);
});

describe('listMaterialTiles', () => {
  test('omits a fabric that the item is never made of', () => {
    expect(listMaterialTiles('carpet', null)).not.toContain('denim');
  });

  test('offers cotton for rainwear, such as a trench coat', () => {
    expect(listMaterialTiles('waterproof', null)).toContain('cotton');
  });

  test('includes the selected tile after the item has changed', () => {
    expect(listMaterialTiles('carpet', 'denim')).toContain('denim');
  });
});

test.each<[FabricSwitch[], Partial<TriageDraft>]>([
  [['dryCleanOnly', 'delicate'], {}],
  [['dryCleanOnly'], { item: 'mattress' }],
  [['dryCleanOnly', 'delicate'], { item: 'mattress', delicate: true }],
  [['dryCleanOnly'], { careLabel: buildCareLabel({ washInstruction: 'hand_wash' }) }],
  [['delicate'], { careLabel: buildCareLabel({ coverCode: 'X' }) }],
])('listFabricSwitches returns %j for %j', (expectedSwitches, fields) => {
  expect(listFabricSwitches(buildTriageDraft(fields))).toEqual(expectedSwitches);
});

test('getExposureOverrides prefers a hazard to a better match', () => {
  const hazard = buildStopStain({ id: 'petrol', stopKind: 'hazard' });

  expect(getExposureOverrides([buildStain(), hazard]).stainId).toBe('petrol');
});
