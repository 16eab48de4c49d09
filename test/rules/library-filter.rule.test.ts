import { filterStains } from '@/stains/rules/library-filter.rule';
import {
  buildContentWithTreatment,
  buildStain,
  buildStopStain,
  buildVariant,
} from '../support/content-builders';

const content = buildContentWithTreatment({ variants: [buildVariant({ materials: ['cotton'] })] });
const drink = buildStain({ cause: 'drink' });
const hazard = buildStopStain({ cause: 'grease', stopKind: 'hazard' });

test('keeps the entries of the cause', () => {
  expect(filterStains(content, [drink, hazard], { cause: 'drink', material: null })).toEqual([
    drink,
  ]);
});

test('keeps an entry whose treatment lists the material', () => {
  expect(filterStains(content, [drink], { cause: null, material: 'cotton' })).toEqual([drink]);
});

test('drops an entry that has only a rinse-only guide for the material', () => {
  expect(filterStains(content, [drink], { cause: null, material: 'silk' })).toEqual([]);
});

test('keeps a stop entry for every material', () => {
  expect(filterStains(content, [hazard], { cause: null, material: 'silk' })).toEqual([hazard]);
});
