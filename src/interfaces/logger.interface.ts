export interface Logger {
  /** source names the operation that failed. Never put a note into source or an error message. */
  logError(source: string, error: unknown): void;
}
