import type { SqlRow, SqlValue } from '@/interfaces/sql.interface';
import type { ColumnReader } from './sql-row';

/** The column name and reader of each field. A field that is not listed is a compile error. */
export type ColumnMap<Entity> = {
  [Field in keyof Entity]-?: [column: string, readValue: ColumnReader<Entity[Field]>];
};

export function listFields<Entity>(columns: ColumnMap<Entity>): (keyof Entity)[] {
  return Object.keys(columns) as (keyof Entity)[];
}

function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Throws InvalidRowError if any column is invalid. */
export function readEntity<Entity>(row: SqlRow, columns: ColumnMap<Entity>): Entity {
  const entity = {} as Entity;
  for (const field of listFields(columns)) {
    const [column, readValue] = columns[field];
    entity[field] = readValue(row, column);
  }
  return entity;
}

/** Encodes a boolean as 0 or 1, and an array or object as JSON. */
export function buildRow<Entity>(entity: NoInfer<Entity>, columns: ColumnMap<Entity>): SqlRow {
  return Object.fromEntries(
    listFields(columns).map(field => [columns[field][0], encodeValue(entity[field])])
  );
}
