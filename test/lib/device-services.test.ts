import type * as DeviceServicesModule from '@/config/device-services';
import { FileSystemDouble } from './doubles/file-system.double';
import { startNativeRuntime } from './doubles/native-runtime';
import { NotifeeDouble } from './doubles/notifee.double';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));

function loadServices() {
  const nativeModules = {
    NotifeeApiModule: new NotifeeDouble(),
    RNFSManager: new FileSystemDouble(),
    RNLocalize: { getLocales: jest.fn(), uses24HourClock: jest.fn() },
    ShareModule: { share: jest.fn().mockResolvedValue({ action: 'sharedAction' }) },
    SQLite: { open: jest.fn() },
  };
  const { Linking, Vibration } = startNativeRuntime('android', nativeModules);
  const services = jest
    .requireActual<typeof DeviceServicesModule>('@/config/device-services')
    .createDeviceServices();
  return { ...nativeModules, Linking, Vibration, services };
}

test('creating the services does not open the database', () => {
  const { SQLite } = loadServices();

  expect(SQLite.open).not.toHaveBeenCalled();
});

test('vibrate requests one vibration', () => {
  const { Vibration, services } = loadServices();

  services.vibration.vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledWith(800);
});

test('shareText hands only the text to the system share sheet', async () => {
  const { ShareModule, services } = loadServices();

  await services.sharing.shareText('Кофе\n1. Промокните');

  expect(ShareModule.share).toHaveBeenCalledWith({ message: 'Кофе\n1. Промокните' }, undefined);
});

test('getLocales follows a change of the device language', () => {
  const { RNLocalize, services } = loadServices();
  RNLocalize.getLocales.mockReturnValue([{ languageCode: 'en' }]);
  services.locale.getLocales();

  RNLocalize.getLocales.mockReturnValue([{ languageCode: 'ru' }]);

  expect(services.locale.getLocales()).toEqual([{ languageCode: 'ru' }]);
});

test.each([true, false])('uses24HourClock returns the device setting %s', isEnabled => {
  const { RNLocalize, services } = loadServices();

  RNLocalize.uses24HourClock.mockReturnValue(isEnabled);

  expect(services.locale.uses24HourClock()).toBe(isEnabled);
});

test('generateId returns a new id on each call', () => {
  const { services } = loadServices();

  expect(services.generateId()).not.toBe(services.generateId());
});

test('openAppSettings opens the system settings of the app', async () => {
  const { Linking, services } = loadServices();

  await services.systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('openAlarmSettings opens the exact-alarm permission page', async () => {
  const { NotifeeApiModule, services } = loadServices();

  await services.systemSettings.openAlarmSettings();

  expect(NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
});

test('the logger writes to the console, which the system log records', () => {
  const { services } = loadServices();
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  services.logger.logError('render', new Error('Failed'));

  expect(consoleError).toHaveBeenCalledWith(
    expect.stringContaining('[Unblot] render: Error: Failed')
  );
});
