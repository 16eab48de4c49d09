import { i18n } from '@/i18n/i18n';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { formatItemLabel } from '@/stains/rules/item-label.rule';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import { buildCareLabel } from '../support/answer-builders';

const t = i18n.getFixedT('en');

test.each<[string | null, string | null, Partial<TriageDraft>]>([
  [null, null, {}],
  ['Unknown fabric', 'Неизвестная ткань', { material: 'unknown' }],
  ['White cotton', 'Белый хлопок', { material: 'cotton', color: 'white' }],
  ['Dark wool', 'Тёмная шерсть', { material: 'wool', color: 'dark' }],
  ['Coloured fabric', 'Цветная ткань', { material: 'unknown', color: 'colored' }],
  ['Mattress', 'Матрас', { item: 'mattress', material: 'unknown' }],
  ['Wool carpet', 'Ковёр из шерсти', { item: 'carpet', material: 'wool' }],
  ['White upholstery', 'Белая обивка', { item: 'upholstery', color: 'white' }],
  ['Suede', 'Замша', { material: 'cotton', careLabel: buildCareLabel({ fibres: ['suede'] }) }],
])('formatItemLabel returns %j and %j for %j', (expectedEnglish, expectedRussian, fields) => {
  const draft = { ...EMPTY_DRAFT, ...fields };

  expect([formatItemLabel(t, draft), formatItemLabel(i18n.getFixedT('ru'), draft)]).toEqual([
    expectedEnglish,
    expectedRussian,
  ]);
});

test.each<[string[], Partial<TriageDraft>]>([
  [[], {}],
  [['Suede'], { careLabel: buildCareLabel({ fibres: ['suede'] }) }],
  [['Cleaning code X'], { careLabel: buildCareLabel({ coverCode: 'X' }) }],
  [
    ['Nylon', 'Elastane (spandex)'],
    { careLabel: buildCareLabel({ fibres: ['polyamide', 'elastane'] }) },
  ],
  [['Polycotton'], { careLabel: buildCareLabel({ fibres: ['polyester', 'cotton'] }) }],
  [['Silk', 'Delicate'], { material: 'silk', delicate: true }],
])('listGivenFabricLabels returns %j for %j', (expectedLabels, fields) => {
  expect(listGivenFabricLabels(t, { ...EMPTY_DRAFT, ...fields })).toEqual(expectedLabels);
});

test.each<[string[], Partial<TriageDraft>]>([
  [[], {}],
  [[], { treatedProducts: ['bleach'] }],
  [['Old', 'Exposed to heat'], { fresh: false, heatExposed: true }],
  [
    ['Vinegar or lemon', 'Another or unknown product'],
    { treated: true, treatedProducts: ['vinegar', 'unknown'] },
  ],
])('listGivenConditionLabels returns %j for %j', (expectedLabels, fields) => {
  expect(listGivenConditionLabels(t, { ...EMPTY_DRAFT, ...fields })).toEqual(expectedLabels);
});
