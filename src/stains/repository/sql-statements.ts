import type { SqlRow, SqlStatement, SqlValue } from '@/interfaces/sql.interface';

/** An SQL expression and the values of its placeholders. */
export type SqlCondition = Required<SqlStatement>;

/** iOS can bind an empty string as NULL. */
function getPlaceholder(value: SqlValue): string {
  return value === '' ? "COALESCE(?, '')" : '?';
}

export function buildPlaceholders(values: SqlValue[]): string {
  return values.map(getPlaceholder).join(', ');
}

/** REPLACE INTO is no option: Android binds null and numbers only after INSERT, UPDATE or DELETE. */
export function buildInsertStatement(
  verb: 'INSERT' | 'INSERT OR REPLACE',
  table: string,
  row: SqlRow,
  condition: SqlCondition = { sql: '1', parameters: [] }
): SqlStatement {
  const values = Object.values(row);
  return {
    sql: `${verb} INTO ${table} (${Object.keys(row).join(', ')})
      SELECT ${buildPlaceholders(values)} WHERE ${condition.sql}`,
    parameters: [...values, ...condition.parameters],
  };
}

export function buildUpdateStatement(
  table: string,
  row: SqlRow,
  condition: SqlCondition
): SqlStatement {
  const assignments = Object.entries(row).map(
    ([column, value]) => `${column} = ${getPlaceholder(value)}`
  );
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${condition.sql}`,
    parameters: [...Object.values(row), ...condition.parameters],
  };
}
