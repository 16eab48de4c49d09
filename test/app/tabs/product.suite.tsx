import { screen } from '@testing-library/react-native';
import { content } from '../../content/support/bundled-content';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  queryControls,
  typeText,
} from '../../support/app-driver';
import { createTestServices, type TestServices } from '../../support/test-services';

async function openOxygenBleach(): Promise<void> {
  await typeText('Search stains', 'vanish');
  await pressButton(/^Oxygen bleach/);
}

test.each(['Home', 'Library'])('the search of %s opens a product', async tabName => {
  await launchApp();
  await pressButton(tabName);

  await openOxygenBleach();

  expect(screen.getByText(content.products.oxygen_bleach.summary.en)).toBeVisible();
});

test('the search of Triage lists no product, because it asks for a stain', async () => {
  await launchApp();
  await pressButton('New stain');

  await typeText('Search stains', 'vanish');

  expect(screen.getByText('Stain remover spill')).toBeVisible();
  expect(screen.queryByText('Oxygen bleach')).toBeNull();
});

test('a product page opens on the shops of the device region', async () => {
  const services = createTestServices();
  services.fakes.locale.setCountryCode('GB');
  await launchApp(services);

  await openOxygenBleach();

  expect(screen.getByText(content.products.oxygen_bleach.packaging.uk.en)).toBeVisible();
});

test('the page of chlorine bleach gives reasons and no switch', async () => {
  await launchApp();
  await pressButton('Library');

  await pressButton('Chlorine bleach');

  expect(screen.getByText('Why we do not use it')).toBeVisible();
  expect(queryControls('switch')).toEqual([]);
});

describe('the page of oxygen bleach', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await launchApp();
    await openOxygenBleach();
  });

  test('shows the shops of another country', async () => {
    await pressControl('radio', 'Russia');

    expect(screen.getByText('“персоль”')).toBeVisible();
  });

  test('names the products, fabrics, items and stains that forbid it', () => {
    expect(screen.getByText(/^With chlorine bleach, .*white vinegar/)).toBeVisible();
    expect(screen.getByText(/^On wool, silk/)).toBeVisible();
    expect(screen.getByText(/^On sofas, .*mattresses/)).toBeVisible();
    expect(screen.getByText(/^On these stains: .*rust/)).toBeVisible();
  });

  test('opens a stain that it is good for', async () => {
    await pressButton('Red wine');

    expect(screen.getByRole('heading', { name: 'Red wine' })).toBeVisible();
  });

  test('opens a substitute', async () => {
    await pressButton(/^3% peroxide/);

    expect(screen.getByText(content.products.peroxide.summary.en)).toBeVisible();
  });

  test('stores it as missing', async () => {
    await pressControl('switch', 'I have this at home');

    const { missingAgents } = await services.repositories.preferences.getPreferences();
    expect(missingAgents).toEqual(['oxygen_bleach']);
  });

  test('restores it', async () => {
    await pressControl('switch', 'I have this at home');
    expect(getControl('switch', 'I have this at home')).not.toBeChecked();

    await pressControl('switch', 'I have this at home');

    expect(getControl('switch', 'I have this at home')).toBeChecked();
  });
});
