import { readdirSync } from 'node:fs';
import path from 'node:path';
// Loaded outside any describe block, so that the hooks of the drivers apply to every suite.
import './android-driver';
import './app-driver';

const SUITE_SUFFIX = '.suite.tsx';

/**
 * Declares each suite file in directory as a describe block of the calling test file. Jest loads
 * modules anew for each test file, which takes several seconds for the whole app.
 */
export function describeSuites(directory: string): void {
  for (const fileName of readdirSync(directory).filter(name => name.endsWith(SUITE_SUFFIX))) {
    describe(path.basename(fileName, SUITE_SUFFIX), () => {
      require(path.join(directory, fileName));
    });
  }
}
