import type * as ReactNative from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/**
 * Simulates an app launch on platform: a module required after this call is evaluated again, and
 * runs the real JavaScript of each library over nativeModules.
 */
export function startNativeRuntime(
  platform: PlatformName,
  nativeModules: Record<string, object>
): typeof ReactNative {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}
