import type { Case } from '@/stains/interfaces/case.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createInMemoryRepositories } from '../fakes/in-memory-repositories';
import { createTestDatabase, createTestDriver } from '../fakes/test-database';

export async function createSqliteRepositories(): Promise<Repositories> {
  return createSqlRepositories(createTestDriver(await createTestDatabase()));
}

/** The contract tests run against each of these. */
export const IMPLEMENTATIONS: Array<[string, () => Promise<Repositories>]> = [
  ['in-memory fake', async () => createInMemoryRepositories()],
  ['SQLite', createSqliteRepositories],
];

export async function insertCases({ cases }: Repositories, stainCases: Case[]): Promise<void> {
  for (const stainCase of stainCases) {
    await cases.insertCase(stainCase);
  }
}
