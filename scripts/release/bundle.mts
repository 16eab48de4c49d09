import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './react-native-cli.mjs';

/** The installed app holds the bytecode, not the JavaScript. */
export const MAX_BYTECODE_BYTES = 5_600_000;

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/(sql\.js|react-native-web)\//;

const HERMESC_PATHS: Partial<Record<typeof process.platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** -w hides a warning for every global that the runtime defines. */
const HERMESC_FLAGS = ['-w', '-O', '-emit-binary'];

/**
 * Writes the source map and the assets beside bundlePath. Gradle and Xcode give hermesc unminified
 * JavaScript.
 */
export function buildBundle(platform: string, bundlePath: string, { minify = false } = {}): void {
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    `--minify=${minify}`,
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
}

export function checkBundleSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sourceMap.sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));

  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }
}

export function checkBytecodeSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} is too large: bytes=${size}, maxBytes=${MAX_BYTECODE_BYTES}`);
  }
  console.log(
    `${bytecodePath}: ${formatMegabytes(size)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}`
  );
}

/**
 * Compiles as Gradle and Xcode do, and returns the path of the bytecode file.
 * -output-source-map moves the debug information out of the bytecode.
 */
export function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  runHermesc(['-output-source-map', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

/** Returns the path of a bytecode file that is not shipped. */
export function compileBytecodeWithDebugInfo(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.debug.hbc`;
  runHermesc(['-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function runHermesc(args: string[]): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(hermescPath, [...HERMESC_FLAGS, ...args]);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
