import { omitReceivedValue, type Check } from '@/helpers/value-checks.helper';
import type { Logger } from '@/interfaces/logger.interface';
import type { SqlRow } from '@/interfaces/sql.interface';
import { InvalidRowError } from '@/interfaces/storage-error.interface';

/** Keeps a stored number of seconds within the range of Date. */
const MAX_INTEGER = 2 ** 31 - 1;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

/** Omits the value, because the error is logged and a damaged row can hold a note in any column. */
export function createColumnError(row: SqlRow, column: string, expected: string): Error {
  const type = row[column] === null ? 'null' : typeof row[column];
  return new InvalidRowError(`Invalid column: name=${column}, type=${type}, expected=${expected}`);
}

/** Logs the error and returns null if readRow throws, so that one row cannot fail a whole list. */
export function tryReadRow<Value>(
  row: SqlRow,
  readRow: (row: SqlRow) => Value,
  logger: Logger
): Value | null {
  try {
    return readRow(row);
  } catch (error) {
    logger.logError('readRow', error);
    return null;
  }
}

export function readText(row: SqlRow, column: string): string {
  const value = row[column];
  if (typeof value !== 'string') {
    throw createColumnError(row, column, 'string');
  }
  return value;
}

export function readNullableText(row: SqlRow, column: string): string | null {
  return row[column] === null ? null : readText(row, column);
}

export function readTimestamp(row: SqlRow, column: string): string {
  const value = readText(row, column);
  if (!TIMESTAMP_PATTERN.test(value) || Number.isNaN(Date.parse(value))) {
    throw createColumnError(row, column, 'ISO 8601 timestamp');
  }
  return value;
}

export function readUnsignedInteger(row: SqlRow, column: string): number {
  const value = row[column];
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 0 || value > MAX_INTEGER) {
    throw createColumnError(row, column, `integer from 0 to ${MAX_INTEGER}`);
  }
  return value;
}

export function readBoolean(row: SqlRow, column: string): boolean {
  if (row[column] !== 0 && row[column] !== 1) {
    throw createColumnError(row, column, '0|1');
  }
  return row[column] === 1;
}

export function readCode<Code extends string>(
  row: SqlRow,
  column: string,
  codes: readonly Code[]
): Code {
  const code = codes.find(candidate => candidate === row[column]);
  if (code === undefined) {
    throw createColumnError(row, column, codes.join('|'));
  }
  return code;
}

export function readNullableCode<Code extends string>(
  row: SqlRow,
  column: string,
  codes: readonly Code[]
): Code | null {
  return row[column] === null ? null : readCode(row, column, codes);
}

function parseJson<Value>(row: SqlRow, column: string): Value {
  try {
    return JSON.parse(readText(row, column));
  } catch {
    // The message of the SyntaxError can quote the text.
    throw createColumnError(row, column, 'JSON');
  }
}

export function readJson<Value>(row: SqlRow, column: string, checkValue: Check): Value {
  const value = parseJson<Value>(row, column);
  const mismatch = checkValue(value);
  if (mismatch !== null) {
    throw new InvalidRowError(`Invalid column: name=${column}${omitReceivedValue(mismatch)}`);
  }
  return value;
}
