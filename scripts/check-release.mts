// Runs the parts of a release build that need neither the Android SDK nor Xcode.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  buildBundle,
  checkBundleSources,
  checkBytecodeSize,
  compileBytecode,
} from './release/bundle.mjs';
import { checkAutolinking, runCodegen } from './release/native-modules.mjs';
import { runSmokeTest } from './release/smoke-test/smoke-test.mjs';

const OUTPUT_DIRECTORY = 'build/release';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAutolinking();
runCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));

const bundlePaths = {
  android: path.join(OUTPUT_DIRECTORY, 'index.android.bundle'),
  ios: path.join(OUTPUT_DIRECTORY, 'main.jsbundle'),
};
for (const [platform, bundlePath] of Object.entries(bundlePaths)) {
  buildBundle(platform, bundlePath);
  checkBundleSources(bundlePath);
  checkBytecodeSize(compileBytecode(bundlePath));
  await runSmokeTest(bundlePath);
}
