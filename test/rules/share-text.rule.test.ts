import { i18n } from '@/i18n/i18n';
import type { Guide, Step, Supply, UnitSystem } from '@/stains/interfaces/guide.interface';
import { formatGuideText } from '@/stains/rules/share-text.rule';
import { buildStep, buildStoredGuide } from '../support/case-builders';
import { buildLocalText } from '../support/content-builders';

function formatGuide(
  guide: Partial<Guide>,
  unitSystem: UnitSystem = 'metric',
  branches: Record<string, Step[]> = {}
): string {
  return formatGuideText(
    { t: i18n.getFixedT('en'), language: 'en', unitSystem },
    {
      title: 'Coffee',
      answerLabels: ['cotton'],
      item: 'washable',
      guide: buildStoredGuide(guide),
      branches,
      warnings: [],
    }
  );
}

function formatSteps(steps: Step[], unitSystem?: UnitSystem): string {
  return formatGuide({ steps }, unitSystem);
}

test.each([
  ['metric', '• water: 4 L'],
  ['us', '• water: 1 gal'],
] as const)('gives amounts in %s units', (unitSystem, expectedLine) => {
  const amount = {
    label: buildLocalText('water'),
    metric: buildLocalText('4 L'),
    us: buildLocalText('1 gal'),
  };

  expect(formatSteps([buildStep('apply', { amounts: [amount] })], unitSystem)).toContain(
    expectedLine
  );
});

test('puts a warning before the instruction', () => {
  const step = buildStep('apply', { warnings: [buildLocalText('Wear gloves.')] });

  expect(formatSteps([step])).toContain('1. Title\nWarning: Wear gloves.\nText');
});

describe('after a check', () => {
  const drying = buildStep('dry', { id: 'dry', section: 'closing' });
  const steps = [
    buildStep('check', { id: 'check' }),
    buildStep('apply', { id: 'vinegar' }),
    buildStep('check', { id: 'check.2' }),
    buildStep('apply', { id: 'bleach' }),
    buildStep('check', { id: 'check.3' }),
    drying,
  ];
  const branches = { check: [drying], 'check.2': [drying], 'check.3': [drying] };
  const text = formatGuide({ steps }, 'metric', branches);

  test('equal branches are printed once', () => {
    expect(text.match(/^\d\.1\. /gm)).toEqual(['1.1. ']);
  });

  test('only an answer that omits steps refers to the branch', () => {
    expect(text.match(/skip to step 1\.1/g)).toHaveLength(2);
  });
});

test.each([
  ['vinegar', 'skip every step with this product'],
  ['dish_soap', 'use only water from here on'],
  [null, 'stop and ask a professional cleaner'],
] as const)('says what to do when the spot test of %s fails', (cleaningAgent, expectedText) => {
  expect(formatSteps([buildStep('spot_test', { cleaningAgent })])).toContain(expectedText);
});

test('warns of a dryer fire when a step uses a solvent', () => {
  expect(formatSteps([buildStep('apply', { cleaningAgent: 'alcohol' })])).toMatch(/in a dryer/);
});

test('gives the qualifier of a supply after its name', () => {
  const vinegar: Supply = {
    ...buildLocalText('Vinegar'),
    id: 'vinegar',
    qualifier: buildLocalText('Not essence'),
    agent: 'vinegar',
    optional: false,
  };

  expect(formatGuide({ supplies: [vinegar], steps: [] })).toContain('• Vinegar (not essence)\n');
});
