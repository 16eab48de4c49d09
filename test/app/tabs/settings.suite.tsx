import { screen } from '@testing-library/react-native';
import { createServicesWithCase, findStoredCase } from '../../support/app-cases';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  setAppState,
} from '../../support/app-driver';
import { createTestServices } from '../../support/test-services';

test('re-reads the notification permission on foreground', async () => {
  const { notificationStatus } = await launchApp();
  await pressButton('Settings');
  jest
    .spyOn(notificationStatus, 'getStatus')
    .mockResolvedValue({ permission: 'denied', exactAlarmsAllowed: true });

  await setAppState('active');

  expect(screen.getByText('Not allowed in system settings')).toBeVisible();
});

test('follows a changed device language on foreground', async () => {
  const { fakes } = await launchApp();
  await pressButton('Settings');

  fakes.locale.setLanguageCodes('ru');
  await setAppState('active');

  expect(screen.getByText('Русский, как на телефоне')).toBeVisible();
});

describe('units', () => {
  async function launchOnSettings(countryCode: string) {
    const services = createTestServices();
    services.fakes.locale.setCountryCode(countryCode);
    await launchApp(services);
    await pressButton('Settings');
    return services;
  }

  test.each([
    ['US', /^US/],
    ['GB', /^Metric/],
  ])('follow the region %s', async (countryCode, expectedLabel) => {
    await launchOnSettings(countryCode);

    expect(getControl('radio', expectedLabel)).toBeSelected();
  });

  test('store a choice that differs from the region', async () => {
    const { preferences } = (await launchOnSettings('US')).repositories;

    await pressControl('radio', /^Metric/);

    expect(await preferences.getPreferences()).toMatchObject({ unitSystem: 'metric' });
  });

  test('follow the region again after "Delete all data"', async () => {
    await launchOnSettings('US');
    await pressControl('radio', /^Metric/);

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(getControl('radio', /^US/)).toBeSelected();
  });

  test('show an error when the choice cannot be saved', async () => {
    const { preferences } = (await launchOnSettings('US')).repositories;
    jest.spyOn(preferences, 'saveUnitSystem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('radio', /^Metric/);

    expect(screen.getByText(/^That change could not be saved/)).toBeVisible();
  });
});

test('restores only the missing product whose button is pressed', async () => {
  const services = createTestServices();
  await services.repositories.preferences.saveMissingAgents(['acetone', 'oxygen_bleach']);
  await launchApp(services);
  await pressButton('Settings');

  await pressButton('I have it now: Oxygen bleach');

  expect(screen.getByRole('button', { name: /^I have it now/ })).toHaveAccessibleName(/Acetone/);
});

describe('"Delete all data"', () => {
  async function openConfirmation() {
    const services = await launchApp(await createServicesWithCase());
    await pressButton('Settings');
    await pressButton('Delete all data');
    return services;
  }

  test('keeps the cases on Cancel', async () => {
    const services = await openConfirmation();

    await pressButton('Cancel');

    expect(await findStoredCase(services)).not.toBeNull();
  });

  test('empties Home after the confirmation', async () => {
    await openConfirmation();

    await pressButton('Delete everything');
    await pressButton('Back');

    expect(screen.getByText('Nothing spilled so far')).toBeVisible();
  });

  test('shows an error when a file cannot be deleted', async () => {
    const { photoStorage } = await openConfirmation();
    jest.spyOn(photoStorage, 'deletePickerCopies').mockRejectedValue(new Error('EIO'));

    await pressButton('Delete everything');

    expect(screen.getByText(/^Not everything could be deleted/)).toBeVisible();
  });
});
