import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlStatement } from '@/interfaces/sql.interface';
import { buildVersion1Statements } from './version-1';
import { buildVersion2Statements } from './version-2';

/** Resolves to the statements of one schema version. It may read from connection, but not write. */
export type Migration = (connection: SqlConnection, logger: Logger) => Promise<SqlStatement[]>;

/**
 * The migration at index i upgrades user_version i to i + 1. A released migration never changes;
 * append a new one.
 */
export const MIGRATIONS: readonly Migration[] = [buildVersion1Statements, buildVersion2Statements];
