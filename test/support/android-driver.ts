import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { waitUntilIdle } from './app-driver';

const backListeners = new Set<() => unknown>();

afterEach(() => {
  Platform.OS = 'ios';
});

/** Runs the current test as Android. Call it before the app is launched. */
export function emulateAndroid(): void {
  Platform.OS = 'android';
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((type, handler) => {
    const listener = () => handler({ type, timeStamp: Date.now() });
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
}

/** Like BackHandler, calls the newest listener first and stops at the first that returns true. */
export async function pressSystemBack(): Promise<void> {
  act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
  await waitUntilIdle();
}
