export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  /** Exactly one statement, valid on SQLite 3.9. */
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlResult {
  rows: SqlRow[];
  rowsAffected: number;
}

/** Both methods reject when a statement fails or deleteDatabase has closed the connection. */
export interface SqlConnection {
  /** Runs one statement outside a transaction. */
  execute(statement: SqlStatement): Promise<SqlResult>;
  /** Runs the statements in one transaction and rolls all of them back if one fails. */
  executeTransaction(statements: SqlStatement[]): Promise<SqlResult[]>;
}

export interface SqlDriver {
  /** Opens the app's database file, creating it if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /**
   * Waits for the calls before it, closes the connection and deletes the database with its journal
   * files. A later openConnection waits for the deletion. A missing file is not an error.
   */
  deleteDatabase(): Promise<void>;
}
