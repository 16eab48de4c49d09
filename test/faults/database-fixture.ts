import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from 'sql.js';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import { createTestDatabase, createTestDriver } from '../fakes/test-database';

export async function loadDatabaseFixture(version: number): Promise<Database> {
  const database = await createTestDatabase();
  database.exec(readFileSync(path.join(__dirname, `../fixtures/database-v${version}.sql`), 'utf8'));
  return database;
}

export function openRepositories(database: Database): Repositories {
  return createSqlRepositories(createTestDriver(database), createFakeLogger());
}
