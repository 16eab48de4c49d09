import { findSubmittedCase } from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  pressText,
  searchTriage,
  typeText,
} from '../../support/app-driver';
import type { TestServices } from '../../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await launchApp();
});

async function submitTriage() {
  await pressButton('Show first action');
  return findSubmittedCase(services);
}

test('needs no fabric for a carpet', async () => {
  await fillTriage('Drink', 'Carpet, rug');

  expect(await submitTriage()).toMatchObject({
    item: 'carpet',
    material: 'unknown',
    state: 'triage',
  });
});

test.each([
  ['Carpet, rug', 'Synthetic', null],
  ['Carpet, rug', 'Viscose (rayon)', 'no_safe_guide'],
  ['Carpet, rug', 'Jute, sisal', 'no_safe_guide'],
  ['Sofa, car seat', 'Leather', 'dry_clean_only'],
])('"%s" with the tile "%s" has stopReason=%s', async (item, material, stopReason) => {
  await fillTriage('Drink', item);

  await pressControl('radio', material);

  expect(await submitTriage()).toMatchObject({ stopReason });
});

test('stores an item that is chosen in the sheet', async () => {
  await fillTriage('Drink', 'Rainwear, down');

  await pressControl('radio', 'Down-filled');
  await pressControl('radio', 'Nylon');

  expect(await submitTriage()).toMatchObject({ item: 'down' });
});

test('asks a sofa whether its label forbids water instead of "Dry-clean only"', async () => {
  await fillTriage('Drink', 'Sofa, car seat');

  await pressControl('switch', 'Label forbids water');

  expect(await submitTriage()).toMatchObject({ stopReason: 'dry_clean_only' });
});

describe('an item in the search text', () => {
  test('selects its tile', async () => {
    await searchTriage('blood on the mattress', 'Blood');

    expect(getControl('radio', 'Mattress')).toBeSelected();
  });

  test('is named in the row of a collapsed item question', async () => {
    await fillTriage('Drink', 'Cotton');
    await pressButton(/Change the stain/);

    await typeText('Search stains', 'blood on the mattress');
    await pressText('Blood');

    expect(getControl('button', /mattress.*Change the item or fabric$/i)).toBeVisible();
  });
});

describe('a fabric in the query', () => {
  test('selects its tile', async () => {
    await searchTriage('blood on silk dress', 'Blood');

    expect(getControl('radio', 'Silk')).toBeSelected();
  });
});
