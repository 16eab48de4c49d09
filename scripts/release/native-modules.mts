import { readdirSync, readFileSync } from 'node:fs';
import { runReactNativeCli } from './react-native-cli.mjs';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> } | undefined>;
}

/** The CLI omits a package whose configuration it cannot read, and still exits with status 0. */
export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listNativePackageNames();
  const unlinkedNames = packageNames.filter(name => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.android || !platforms.ios;
  });

  if (unlinkedNames.length > 0) {
    throw new Error(`Packages are not linked on both platforms: ${unlinkedNames.join(', ')}`);
  }
  console.log(`Autolinking: ${packageNames.length} native packages on both platforms`);
}

export function runCodegen(outputDirectory: string): void {
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  console.log(`Codegen: ${outputDirectory}`);
}

function listNativePackageNames(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(name => name !== 'react-native' && hasPodspec(name));
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(fileName => fileName.endsWith('.podspec'));
}
