import { readdirSync, readFileSync } from 'node:fs';
import { parse as parseOpenStep } from '@bacons/xcode/json';
import plist from 'plist';
import { LANGUAGES } from '@/interfaces/locale.interface';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const infoPlist = plist.parse(readFileSync('ios/Unblot/Info.plist', 'utf8'));
const privacyManifest = plist.parse(readFileSync('ios/Unblot/PrivacyInfo.xcprivacy', 'utf8'));

/** A strings file is an OpenStep dictionary without the braces. */
function readStrings(language: string): object {
  return parseOpenStep(`{${readFileSync(`ios/Unblot/${language}.lproj/InfoPlist.strings`)}}`);
}

describe('Info.plist', () => {
  test('has usage descriptions only for the camera and the photo library', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('lists the languages of the app', () => {
    expect(infoPlist).toHaveProperty('CFBundleLocalizations', LANGUAGES);
  });

  test('registers Ionicons and every bundled font', () => {
    const fontFileNames = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

    expect(infoPlist).toHaveProperty('UIAppFonts', ['Ionicons.ttf', ...fontFileNames]);
  });

  test('names the scene delegate', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
      [
        expect.objectContaining({
          UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
        }),
      ]
    );
  });

  test('allows only portrait on iPhone', () => {
    expect(infoPlist).toHaveProperty('UISupportedInterfaceOrientations', [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('uses a light status bar on the launch screen', () => {
    expect(infoPlist).toHaveProperty('UIStatusBarStyle', 'UIStatusBarStyleLightContent');
  });

  test('does not expose the photo directory through file sharing', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('InfoPlist.strings', () => {
  test.each(LANGUAGES)('has every usage description in %s', language => {
    expect(Object.keys(readStrings(language))).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('matches Info.plist in English', () => {
    expect(infoPlist).toMatchObject(readStrings('en'));
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  test('declares no collected data', () => {
    expect(privacyManifest).toHaveProperty('NSPrivacyCollectedDataTypes', []);
  });

  test('declares no tracking', () => {
    expect(privacyManifest).toHaveProperty('NSPrivacyTracking', false);
  });

  test('declares the free-space check before a photo import', () => {
    expect(privacyManifest).toHaveProperty(
      'NSPrivacyAccessedAPITypes',
      expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ])
    );
  });
});
