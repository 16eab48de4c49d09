import { screen } from '@testing-library/react-native';
import { findSubmittedCase } from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
} from '../../support/app-driver';
import type { TestServices } from '../../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await launchApp();
});

async function selectFibres(...fibreNames: RegExp[]) {
  await pressButton('Read label');
  for (const name of fibreNames) {
    await pressControl('checkbox', name);
  }
}

async function submitLabel() {
  await pressButton('Use these answers');
  await pressButton('Show first action');
  return findSubmittedCase(services);
}

describe('for a drink', () => {
  beforeEach(async () => {
    await pressButton('New stain');
    await pressControl('radio', 'Drink');
  });

  test('stores the fibres', async () => {
    await selectFibres(/^Polyamide/, /^Elastane/);

    expect(await submitLabel()).toMatchObject({
      material: 'nylon',
      fibres: ['polyamide', 'elastane'],
    });
  });

  test.each([
    ['checkbox', 'Suede'],
    ['radio', 'Do not wash'],
    ['radio', 'S: solvent only'],
  ] as const)('stops for the %s "%s"', async (role, name) => {
    await pressButton('Read label');

    await pressControl(role, name);

    expect(await submitLabel()).toMatchObject({ stopReason: 'dry_clean_only' });
  });

  test('predicts the guide for cashmere', async () => {
    await selectFibres(/^Cashmere/);

    expect(screen.getByText('You will get a guide')).toBeVisible();
    expect(await submitLabel()).toMatchObject({ state: 'triage' });
  });

  test.each([[[/^Cashmere/]], [[/^Cashmere/, /^Viscose/]]])(
    'predicts the stop for a delicate item with %s',
    async fibreNames => {
      await pressControl('switch', 'Delicate');

      await selectFibres(...fibreNames);

      expect(screen.getByText('Not for home treatment')).toBeVisible();
      expect(await submitLabel()).toMatchObject({ stopReason: 'delicate' });
    }
  );

  test('"Pick the fabric myself" clears what the label set', async () => {
    await selectFibres(/^Suede/);
    await pressControl('radio', 'Do not wash');
    await pressButton('Use these answers');

    await pressButton('Pick the fabric myself');
    await pressControl('radio', 'Cotton');
    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({ dryCleanOnly: false, fibres: [] });
  });
});

test('predicts the stop of an entry that has no home method', async () => {
  await pressButton('New stain');
  await pressControl('radio', 'Mold');

  await selectFibres(/^Cotton/);

  expect(screen.getByText(/there is no home method on any fabric/)).toBeVisible();
});

test('Back discards the checked fibres', async () => {
  await fillTriage('Drink', 'Other blend');
  await pressButton(/Change the item or fabric/);
  await selectFibres(/^Cotton/);

  await pressButton('Back');

  expect(getControl('radio', 'Other blend')).toBeSelected();
});
