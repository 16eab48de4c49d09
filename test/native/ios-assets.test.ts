import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import palette from '@/constants/palette.json';
import launchBackground from '../../ios/Unblot/Images.xcassets/LaunchBackground.colorset/Contents.json';
import { getElement, readXmlFile } from './xml-file';

const ASSETS = 'ios/Unblot/Images.xcassets';

const launchView = getElement(readXmlFile('ios/Unblot/LaunchScreen.storyboard'), 'view');

test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s lists exactly its images', name => {
  const contents: { images: Array<{ filename: string }> } = JSON.parse(
    readFileSync(`${ASSETS}/${name}/Contents.json`, 'utf8')
  );
  const fileNames = readdirSync(`${ASSETS}/${name}`).filter(fileName => fileName.endsWith('.png'));

  expect(new Set(contents.images.map(image => image.filename))).toEqual(new Set(fileNames));
});

test('the App Store icon is 1024 pixels square without an alpha channel', async () => {
  const metadata = await sharp(`${ASSETS}/AppIcon.appiconset/icon.png`).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('the launch screen shows LaunchLogo', () => {
  expect(getElement(launchView, 'imageView').getAttribute('image')).toBe('LaunchLogo');
});

test('the launch screen is filled with LaunchBackground', () => {
  const color = getElement(launchView, 'color', { key: 'backgroundColor' });

  expect(color.getAttribute('name')).toBe('LaunchBackground');
});

test('LaunchBackground equals the header colour of the palette', () => {
  const { red, green, blue } = launchBackground.colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(palette.light.header);
});
