import { spawnSync } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** The CLI starts a warning line with "warn", and Metro with "WARN" or "warning". */
const WARNING_PATTERN = /^\s*warn/im;

/** Returns stdout. Throws when the command fails or prints a warning. */
export function runReactNativeCli(args: string[]): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, [CLI_PATH, ...args], {
    encoding: 'utf8',
  });
  const output = stripVTControlCharacters(stdout + stderr);
  const command = `react-native ${args.join(' ')}`;

  if (status !== 0) {
    throw new Error(`Command failed: command="${command}", status=${status}\n${output}`);
  }
  if (WARNING_PATTERN.test(output)) {
    throw new Error(`Command printed a warning: command="${command}"\n${output}`);
  }
  return stdout;
}
