import { createLogger } from '@/helpers/logger.helper';
import type { Logger } from '@/interfaces/logger.interface';

export interface FakeLogger extends Logger {
  entries: string[];
}

/** The app's logger, writing to an array. */
export function createFakeLogger(): FakeLogger {
  const entries: string[] = [];
  return { ...createLogger(entry => entries.push(entry)), entries };
}
