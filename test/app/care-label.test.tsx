import { fireEvent, screen } from '@testing-library/react-native';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../support/app-driver';

async function openCareLabel() {
  await launchApp();
  await pressButton('New stain');
  await pressControl('radio', 'Drink');
  await pressButton('Help me read the care label');
}

async function applyFibres(...fibreNames: RegExp[]) {
  for (const name of fibreNames) {
    await pressControl('checkbox', name);
  }
  await pressButton('Use these answers');
}

test('selects the fabric of a single checked fibre', async () => {
  await openCareLabel();

  await applyFibres(/^Polyamide/);

  expect(screen.getByText('Nylon')).toBeVisible();
});

test('shows the deciding fibre in Triage', async () => {
  await openCareLabel();

  await applyFibres(/^Cotton/, /^Viscose/);

  expect(screen.getByText(/^Viscose.*strong removers can harm it/)).toBeVisible();
});

test.each([
  ['checkbox', 'Suede'],
  ['radio', 'Do not wash'],
  ['radio', 'S: solvent only'],
] as const)('leads to Stop for the %s "%s"', async (role, name) => {
  await openCareLabel();

  await pressControl(role, name);
  await pressButton('Use these answers');
  await pressButton('Show first action');

  expect(screen.getByText('This one is for a dry cleaner')).toBeVisible();
});

test('offers no acetone guide for nail polish on a fabric with elastane', async () => {
  await launchApp();
  await pressButton('New stain');
  await typeText('Search stains', 'nail polish');
  fireEvent.press(screen.getByText('Nail polish'));
  await waitUntilIdle();
  await pressButton('Help me read the care label');

  await applyFibres(/^Cotton/, /^Elastane/);
  await pressButton('Show first action');

  expect(screen.getByText('No safe home method')).toBeVisible();
});

test('keeps the checked answers when the page is left with Back', async () => {
  await openCareLabel();
  await pressControl('checkbox', 'Suede');

  await pressButton('Back');

  expect(getControl('switch', 'Dry-clean only')).toBeChecked();
});

test('offers the fabrics again once the label answers are cleared', async () => {
  await openCareLabel();
  await applyFibres(/^Acetate/);

  await pressButton('Pick the fabric myself');

  expect(getControl('radio', 'Cotton')).toBeVisible();
});

test('keeps "Dry-clean only" on when the label answers are cleared', async () => {
  await openCareLabel();
  await applyFibres(/^Suede/);

  await pressButton('Pick the fabric myself');

  expect(getControl('switch', 'Dry-clean only')).toBeChecked();
});
