import { omitReceivedValue, type Check } from '@/helpers/value-checks.helper';
import type { Logger } from '@/interfaces/logger.interface';
import type { SqlRow } from '@/interfaces/sql.interface';
import { InvalidRowError } from '@/interfaces/storage-error.interface';

/** Keeps a stored number of seconds within the range of Date. */
const MAX_INTEGER = 2 ** 31 - 1;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

/** Throws InvalidRowError if the value of column is invalid. */
export type ColumnReader<Value> = (row: SqlRow, column: string) => Value;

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

export function createNullableReader<Value>(
  readValue: ColumnReader<Value>
): ColumnReader<Value | null> {
  return (row, column) => (row[column] === null ? null : readValue(row, column));
}

export const readNullableText = createNullableReader(readText);

export function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
  );
}

export function readTimestamp(row: SqlRow, column: string): string {
  const value = row[column];
  if (!isTimestamp(value)) {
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

export function createCodeReader<Code extends string>(codes: readonly Code[]): ColumnReader<Code> {
  return (row, column) => {
    const code = codes.find(candidate => candidate === row[column]);
    if (code === undefined) {
      throw createColumnError(row, column, codes.join('|'));
    }
    return code;
  };
}

function parseJson<Value>(row: SqlRow, column: string): Value {
  try {
    return JSON.parse(readText(row, column));
  } catch {
    // The message of the SyntaxError can quote the text.
    throw createColumnError(row, column, 'JSON');
  }
}

export function createJsonReader<Value>(checkValue: Check): ColumnReader<Value> {
  return (row, column) => {
    const value = parseJson<Value>(row, column);
    const mismatch = checkValue(value);
    if (mismatch !== null) {
      throw new InvalidRowError(`Invalid column: name=${column}${omitReceivedValue(mismatch)}`);
    }
    return value;
  };
}
