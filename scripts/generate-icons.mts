// Renders every launcher icon, launch logo and notification icon from src/assets/logo.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface IconStyle {
  /** Edge of the square image in dp or points. */
  size: number;
  /** Height of the logo, in the same unit as size. */
  logoSize: number;
  logoColor: string;
  background: 'transparent' | 'navy_circle' | 'navy' | 'black';
}

const LOGO_PATH = 'src/assets/logo.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Unblot/Images.xcassets';

const NAVY = '#0B1F36';
const LIME = '#A9CE35';
const WHITE = '#FFFFFF';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const BACKGROUND_SHAPES: Record<IconStyle['background'], string> = {
  transparent: '',
  navy_circle: `<circle cx="50%" cy="50%" r="46%" fill="${NAVY}"/>`,
  navy: `<rect width="100%" height="100%" fill="${NAVY}"/>`,
  black: '<rect width="100%" height="100%" fill="black"/>',
};

const LAUNCH_LOGO: IconStyle = {
  size: 112,
  logoSize: 112,
  logoColor: LIME,
  background: 'transparent',
};

const ANDROID_MIPMAPS: Record<string, IconStyle> = {
  // Android 7 has no adaptive icons.
  ic_launcher: { size: 48, logoSize: 28, logoColor: LIME, background: 'navy_circle' },
  // A launcher shows the central 72 dp of an adaptive icon.
  ic_launcher_foreground: { size: 108, logoSize: 48, logoColor: LIME, background: 'transparent' },
};

const ANDROID_DRAWABLES: Record<string, IconStyle> = {
  ic_notification: { size: 24, logoSize: 20, logoColor: WHITE, background: 'transparent' },
  launch_logo: LAUNCH_LOGO,
};

const IOS_APP_ICONS: Record<string, IconStyle> = {
  icon: { size: 1024, logoSize: 680, logoColor: LIME, background: 'navy' },
  'icon-dark': { size: 1024, logoSize: 680, logoColor: LIME, background: 'transparent' },
  'icon-tinted': { size: 1024, logoSize: 680, logoColor: WHITE, background: 'black' },
};

async function renderIcon(outputPath: string, style: IconStyle, scale: number): Promise<void> {
  const edgePixels = style.size * scale;
  const backgroundSvg = `<svg width="${edgePixels}" height="${edgePixels}">
    ${BACKGROUND_SHAPES[style.background]}
  </svg>`;
  const logo = await sharp(LOGO_PATH, { svg: { stylesheet: `path { fill: ${style.logoColor} }` } })
    .resize(style.logoSize * scale)
    .toBuffer();
  const icon = sharp(
    await sharp(Buffer.from(backgroundSvg))
      .composite([{ input: logo }])
      .toBuffer()
  );

  // The App Store rejects an icon that has an alpha channel, even a fully opaque one.
  const { isOpaque } = await icon.stats();
  if (isOpaque) {
    icon.removeAlpha();
  }

  await mkdir(path.dirname(outputPath), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [name, style] of Object.entries(ANDROID_MIPMAPS)) {
    await renderIcon(`${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`, style, scale);
  }
  for (const [name, style] of Object.entries(ANDROID_DRAWABLES)) {
    await renderIcon(`${ANDROID_RESOURCES}/drawable-${density}/${name}.png`, style, scale);
  }
}
for (const [name, style] of Object.entries(IOS_APP_ICONS)) {
  await renderIcon(`${IOS_ASSETS}/AppIcon.appiconset/${name}.png`, style, 1);
}
for (const scale of IOS_SCALES) {
  await renderIcon(`${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`, LAUNCH_LOGO, scale);
}
