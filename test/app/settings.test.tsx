import { screen } from '@testing-library/react-native';
import { createServicesWithCase, findStoredCase } from '../support/app-cases';
import { launchApp, pressButton, setAppState } from '../support/app-driver';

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
