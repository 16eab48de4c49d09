import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createScreenWakeLock } from '@/lib/wake-lock.module';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('acquire keeps the screen on', () => {
  createScreenWakeLock().acquire();

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('release keeps the screen on while another holder remains', () => {
  const wakeLock = createScreenWakeLock();
  wakeLock.acquire();
  wakeLock.acquire();

  wakeLock.release();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('the last release lets the screen turn off', () => {
  const wakeLock = createScreenWakeLock();
  wakeLock.acquire();

  wakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
