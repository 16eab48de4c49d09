import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  type PBXBuildFile,
  PBXFileReference,
  PBXNativeTarget,
  PBXVariantGroup,
  XcodeProject,
} from '@bacons/xcode';
import { LANGUAGES } from '@/interfaces/locale.interface';
import { version } from '../../package.json';
import { findElements, getAttributeValues, readXmlFile } from './xml-file';

const project = XcodeProject.open('ios/Unblot.xcodeproj/project.pbxproj').rootObject;
const [target] = project.props.targets.filter(PBXNativeTarget.is);
const sourcePaths = target.getSourcesBuildPhase().props.files.flatMap(listFilePaths);
const resourcePaths = target.getResourcesBuildPhase().props.files.flatMap(listFilePaths);

/** Returns paths relative to ios/. A localized file has one path for each language. */
function listFilePaths({ props: { fileRef } }: PBXBuildFile): string[] {
  if (PBXVariantGroup.is(fileRef)) {
    return fileRef.props.children.flatMap(child => child.props.path ?? []);
  }
  return PBXFileReference.is(fileRef) ? [fileRef.getFullPath()] : [];
}

test('every source and resource of the target exists', () => {
  const filePaths = [...sourcePaths, ...resourcePaths];

  expect(filePaths.filter(filePath => !existsSync(path.join('ios', filePath)))).toEqual([]);
});

test('the target compiles every Swift file', () => {
  const swiftFileNames = readdirSync('ios/Unblot').filter(name => name.endsWith('.swift'));

  expect(sourcePaths).toEqual(swiftFileNames.map(name => path.join('Unblot', name)));
});

test.each([
  ...readdirSync('src/assets/fonts')
    .filter(name => name.endsWith('.ttf'))
    .map(name => `../src/assets/fonts/${name}`),
  ...LANGUAGES.map(language => `Unblot/${language}.lproj/InfoPlist.strings`),
  'Unblot/PrivacyInfo.xcprivacy',
])('the target bundles %s', filePath => {
  expect(resourcePaths).toContain(path.normalize(filePath));
});

test.each(LANGUAGES)('%s is a known region', language => {
  expect(project.props.knownRegions).toContain(language);
});

describe.each(
  target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props)
)('the $name configuration', ({ buildSettings }) => {
  test('has the bundle id app.unblot', () => {
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.unblot');
  });

  test('has the version of package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });
});

test('the scheme references only the app target', () => {
  const scheme = readXmlFile('ios/Unblot.xcodeproj/xcshareddata/xcschemes/Unblot.xcscheme');

  const ids = getAttributeValues(findElements(scheme, 'BuildableReference'), 'BlueprintIdentifier');

  expect(new Set(ids)).toEqual(new Set([target.uuid]));
});

test('the build sets SOURCEMAP_FILE, which the bytecode size check assumes', () => {
  const script = 'PROJECT_DIR=ios; . ios/.xcode.env; printenv SOURCEMAP_FILE';

  expect(execFileSync('sh', ['-c', script], { encoding: 'utf8' })).toBe('ios/main.jsbundle.map\n');
});
