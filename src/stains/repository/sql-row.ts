import type { SqlRow } from '@/interfaces/sql.interface';

/** Omits the value, because the error is logged and a damaged row can hold a note in any column. */
function createColumnError(row: SqlRow, column: string, expected: string): Error {
  return new Error(
    `Invalid column: name=${column}, type=${typeof row[column]}, expected=${expected}`
  );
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

export function readNumber(row: SqlRow, column: string): number {
  const value = row[column];
  if (typeof value !== 'number') {
    throw createColumnError(row, column, 'number');
  }
  return value;
}

export function readBoolean(row: SqlRow, column: string): boolean {
  return readNumber(row, column) !== 0;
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

/** The shape is not validated: only this repository writes JSON columns. */
export function readJson<Value>(row: SqlRow, column: string): Value {
  return JSON.parse(readText(row, column));
}
