import { fireEvent, screen } from '@testing-library/react-native';
import {
  createServicesWithCase,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
} from '../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../support/app-driver';

describe('a missing answer', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('New stain');
  });

  test('asks for the cause first', async () => {
    await pressButton('Show first action');

    expect(screen.getByText('Choose what caused the stain.')).toBeVisible();
  });

  test('asks for the fabric once the cause is chosen', async () => {
    await pressControl('radio', 'Drink');
    await pressButton('Show first action');

    expect(screen.getByText(/^Choose the fabric/)).toBeVisible();
  });

  test('is not asked for when a stop is certain', async () => {
    await pressControl('radio', 'Unknown chemical');
    await pressButton('Show first action');

    expect(screen.getByText('Do not treat this at home')).toBeVisible();
  });
});

test('selects the cause of a stain that is selected in search', async () => {
  await launchApp();
  await pressButton('New stain');

  await typeText('Search stains', '  BLOOD ');
  fireEvent.press(screen.getByText('Blood'));

  expect(getControl('radio', 'Protein')).toBeSelected();
});

test('stores the highest-risk product of those checked', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await pressControl('switch', 'Already treated');
  await pressControl('checkbox', 'Chlorine bleach');
  await pressControl('checkbox', 'Water');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ treatedWith: 'bleach' });
});

test('starts each new stain with an empty form', async () => {
  await launchApp();
  await fillTriage('Drink', 'Cotton');
  await pressButton('Close');

  await pressButton('New stain');

  expect(getControl('radio', 'Cotton')).not.toBeSelected();
});

test('stores the case as paused on "Done for now"', async () => {
  const services = await launchOnCase(await createServicesWithCase());

  await pressButton('Done for now');

  expect(await findStoredCase(services)).toMatchObject({ state: 'paused' });
});

test('does not submit the earlier cause after another name is typed', async () => {
  await launchApp();
  await fillTriage('Grease', 'Cotton');

  await typeText('Search stains', 'petrol');
  await pressButton('Show first action');

  expect(screen.getByText('Choose what caused the stain.')).toBeVisible();
});
