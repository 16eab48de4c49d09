import type { Logger } from '@/interfaces/logger.interface';

/** A URI, an absolute path or the name of an image file. Native file errors quote all three. */
const FILE_REFERENCE_PATTERN =
  /(\b\w+:\/\/|\bdata:|\B\/)[^\s'"”]+|[^\s'"“=]+\.(jpe?g|png|gif|webp|hei[cf])\b/gi;

function formatError(error: unknown): string {
  if (!(error instanceof Error)) {
    // The value is not printed, because it could be a row or a picker result.
    return `Non-Error value: type=${typeof error}`;
  }
  const message = error.message.replace(FILE_REFERENCE_PATTERN, '<file>');
  // stack starts with the unredacted message.
  const stackFrames = (error.stack ?? '').replace(error.message, '').match(/^\s+at .+$/gm) ?? [];
  return [`${error.name}: ${message}`, ...stackFrames].join('\n');
}

/** An entry holds the error's name, message and stack frames, and none of its other properties. */
export function createLogger(writeEntry: (entry: string) => void): Logger {
  return { logError: (source, error) => writeEntry(`[Unblot] ${source}: ${formatError(error)}`) };
}
