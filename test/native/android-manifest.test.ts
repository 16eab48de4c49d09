import { findElements, getAttributeValues, getElement, readXmlFile } from './xml-file';

const mainManifest = readXmlFile('android/app/src/main/AndroidManifest.xml');
const releaseManifest = readXmlFile('android/app/src/release/AndroidManifest.xml');

test('the main manifest requests permissions only for Metro, reminders and vibration', () => {
  const permissions = findElements(mainManifest, 'uses-permission');

  expect(getAttributeValues(permissions, 'android:name')).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'the release manifest removes %s',
  name => {
    const removals = findElements(releaseManifest, 'uses-permission', { 'tools:node': 'remove' });

    expect(getAttributeValues(removals, 'android:name')).toContain(`android.permission.${name}`);
  }
);

test.each([
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['android:localeConfig', '@xml/locale_config'],
])('the application sets %s to %s', (attribute, expected) => {
  expect(getElement(mainManifest, 'application').getAttribute(attribute)).toBe(expected);
});

test.each([
  ['android:screenOrientation', 'portrait'],
  ['android:theme', '@style/LaunchTheme'],
])('the activity sets %s to %s', (attribute, expected) => {
  expect(getElement(mainManifest, 'activity').getAttribute(attribute)).toBe(expected);
});

test('a switch to dark mode does not restart the activity', () => {
  const configChanges = getElement(mainManifest, 'activity').getAttribute('android:configChanges');

  expect(configChanges?.split('|')).toContain('uiMode');
});
