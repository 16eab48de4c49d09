import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import palette from '@/constants/palette.json';
import { LANGUAGES } from '@/interfaces/locale.interface';
import { findElements, getAttributeValues, getElement, readXmlFile } from './xml-file';

const RESOURCES = 'android/app/src/main/res';

const resourcePaths = readdirSync(RESOURCES, { recursive: true, encoding: 'utf8' })
  .filter(filePath => /\.(png|xml)$/.test(filePath))
  .map(filePath => path.join(RESOURCES, filePath));
const xmlPaths = resourcePaths.filter(filePath => filePath.endsWith('.xml'));

/** Returns ids such as '@color/navy'. */
function listDefinedIds(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${name}`];
  }
  return findElements(readXmlFile(filePath), '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`
  );
}

/** Omits framework ids such as '@android:color/transparent'. */
function listReferencedIds(filePath: string): string[] {
  return (
    readXmlFile(filePath)
      .toString()
      .match(/@\w+\/\w+/g) ?? []
  );
}

test.each(['android/app/src/main/AndroidManifest.xml', ...xmlPaths])(
  '%s references only resources that exist',
  filePath => {
    const definedIds = resourcePaths.flatMap(listDefinedIds);

    expect(listReferencedIds(filePath).filter(id => !definedIds.includes(id))).toEqual([]);
  }
);

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', tagName => {
  const rules = getElement(readXmlFile(`${RESOURCES}/xml/data_extraction_rules.xml`), tagName);

  const domains = getAttributeValues(findElements(rules, 'exclude', { path: '.' }), 'domain');

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('the locale configuration lists the languages of the app', () => {
  const locales = findElements(readXmlFile(`${RESOURCES}/xml/locale_config.xml`), 'locale');

  expect(getAttributeValues(locales, 'android:name')).toEqual(LANGUAGES);
});

test.each(['values', 'values-ru'])('%s names the app Unblot', directory => {
  const strings = readXmlFile(`${RESOURCES}/${directory}/strings.xml`);

  expect(getElement(strings, 'string', { name: 'app_name' }).textContent).toBe('Unblot');
});

test('navy equals the header colour of the palette', () => {
  const colors = readXmlFile(`${RESOURCES}/values/colors.xml`);

  expect(getElement(colors, 'color', { name: 'navy' }).textContent).toBe(palette.light.header);
});

test.each([
  ['AppTheme', 'android:windowBackground'],
  ['LaunchTheme', 'android:windowSplashScreenBackground'],
])('%s sets %s to navy', (themeName, itemName) => {
  const styles = readXmlFile(`${RESOURCES}/values/styles.xml`);
  const theme = getElement(styles, 'style', { name: themeName });

  expect(getElement(theme, 'item', { name: itemName }).textContent).toBe('@color/navy');
});

test.each(['background', 'foreground', 'monochrome'])('the adaptive icon has a %s layer', layer => {
  const icon = readXmlFile(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);

  expect(findElements(icon, layer)).toHaveLength(1);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'the %s notification icon has a transparent background',
  async density => {
    const stats = await sharp(`${RESOURCES}/drawable-${density}/ic_notification.png`).stats();

    expect(stats.isOpaque).toBe(false);
  }
);
