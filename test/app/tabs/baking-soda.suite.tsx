import { screen } from '@testing-library/react-native';
import { createServicesWithGuide, launchOnCase } from '../../support/app-cases';
import {
  launchApp,
  pressButton,
  pressControl,
  queryControls,
  typeText,
} from '../../support/app-driver';
import { createTestServices } from '../../support/test-services';

test('search finds one product', async () => {
  await launchApp();

  await typeText('Search stains', 'dry baking soda');

  expect(screen.getByText(/^(dry )?baking soda$/i)).toHaveTextContent('Baking soda');
});

test('the switch of the product page removes the dry powder from a guide', async () => {
  await launchOnCase(await createServicesWithGuide({ stainId: 'musty_smell', item: 'carpet' }));
  await pressButton(/^Bicarbonate/);

  await pressControl('switch', 'I have this at home');
  await pressButton('Back');

  expect(screen.getByText('You don’t have')).toBeVisible();
  expect(screen.queryByText(/^Bicarbonate/)).toBeNull();
});

describe('Settings, while both agents are missing', () => {
  beforeEach(async () => {
    const services = createTestServices();
    await services.repositories.preferences.saveMissingAgents(['baking_soda', 'dry_baking_soda']);
    await launchApp(services);
    await pressButton('Settings');
  });

  test('lists one product', () => {
    expect(queryControls('button', /^I have it now/)).toHaveLength(1);
  });

  test('restores both agents with one press', async () => {
    await pressButton('I have it now: Baking soda');

    expect(queryControls('button', /^I have it now/)).toEqual([]);
  });
});
