import { screen } from '@testing-library/react-native';
import { en } from '@/i18n/locales/en';
import {
  createServicesWithCase,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
} from '../../support/app-cases';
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
import { buildCase } from '../../support/case-builders';
import { createTestServices } from '../../support/test-services';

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
  await pressText('Blood');
  await pressButton(/Change the stain/);

  expect(getControl('radio', 'Protein')).toBeSelected();
});

test('stores every checked product, and the highest risk among them', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await pressControl('switch', 'Already treated');
  await pressControl('checkbox', 'Chlorine bleach');
  await pressControl('checkbox', 'Salt or baking soda');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    treatedWith: 'bleach',
    treatedProducts: ['bleach', 'salt'],
  });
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

test('stores the preselected item and age as not given', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    item: 'washable',
    givenAnswers: { item: null, color: null, fresh: null },
  });
});

test('stores the Polycotton tile as a blend with its fibres', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Polycotton');

  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    material: 'blend',
    fibres: ['cotton', 'polyester'],
  });
});

test('stores the color', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await pressControl('radio', 'White');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ color: 'white' });
});

describe('search text for which no result is chosen', () => {
  test('must be resolved even when a stop is certain', async () => {
    await launchApp();
    await pressButton('New stain');
    await typeText('Search stains', 'petrol');
    await pressControl('radio', 'Wool');
    await pressControl('switch', 'Dry-clean only');

    await pressButton('Show first action');

    expect(screen.getByText('Choose a result below, or clear the search.')).toBeVisible();
  });

  test('prevents submitting the stain that was chosen earlier', async () => {
    const services = await launchApp();
    await fillTriage('Grease', 'Cotton');
    await pressButton(/Change the stain/);
    await typeText('Search stains', 'petrol');

    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toBeNull();
  });

  test('remains after the unknown-stain questions are closed', async () => {
    await launchApp();
    await pressButton('New stain');
    await typeText('Search stains', 'petrol');
    await pressButton(/I don’t know what it is/);

    await pressButton('Close');

    expect(screen.getByDisplayValue('petrol')).toBeVisible();
  });

  test('gives an exposure the hazard that it names', async () => {
    const services = await launchApp();
    await pressButton('New stain');
    await typeText('Search stains', 'mercury');

    await pressButton(en.exposure.question);
    await pressButton(en.exposure.confirm);

    expect(await findSubmittedCase(services)).toMatchObject({
      stainId: 'mercury',
      stopReason: 'human_exposure',
    });
  });

  test('leaves the chosen stain when it is cleared', async () => {
    const services = await launchApp();
    await searchTriage('coffee', 'Coffee');
    await pressControl('radio', 'Cotton');
    await pressButton(/Change the stain/);

    await typeText('Search stains', 'p');
    await typeText('Search stains', '');
    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({ stainId: 'coffee' });
  });
});

describe('the answers of a second attempt', () => {
  async function openAnswers() {
    const services = createTestServices();
    await services.repositories.cases.insertCase(
      buildCase({ previousCaseId: 'first', attemptNumber: 2, previousFailedAgents: ['vinegar'] })
    );
    await launchOnCase(services);
    await pressButton('Change answers');
    return services;
  }

  test('keep the link and the failed agent when a color is added', async () => {
    const services = await openAnswers();

    await pressControl('radio', 'White');
    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({
      previousCaseId: 'first',
      previousFailedAgents: ['vinegar'],
    });
  });

  test('start an unlinked case when the fabric is changed', async () => {
    const services = await openAnswers();
    await pressButton(/Change the item or fabric/);

    await pressControl('radio', 'Wool');
    await pressButton('Show first action');

    expect(await findSubmittedCase(services)).toMatchObject({
      previousCaseId: null,
      attemptNumber: 1,
    });
  });
});
