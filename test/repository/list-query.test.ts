import type { SqlStatement } from '@/interfaces/sql.interface';
import type { CaseState } from '@/stains/interfaces/case.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import { createRecordingDriver, createTestDatabase } from '../fakes/test-database';

describe.each<[CaseState | null, string]>([
  [null, 'cases_by_created_at'],
  ['paused', 'cases_by_state'],
])('listCaseSummaries with state %s', (state, indexName) => {
  let queryPlan: string;

  beforeAll(async () => {
    const database = await createTestDatabase();
    const statements: SqlStatement[] = [];
    const { cases } = createSqlRepositories(
      createRecordingDriver(database, statements),
      createFakeLogger()
    );
    await cases.listCaseSummaries({ state, limit: 20, offset: 0 });
    const { sql } = statements[statements.length - 1];
    queryPlan = database.exec(`EXPLAIN QUERY PLAN ${sql}`)[0].values.join('\n');
  });

  test('reads cases in index order without sorting', () => {
    expect(queryPlan).toContain(`cases USING INDEX ${indexName}`);
    expect(queryPlan).not.toContain('TEMP B-TREE');
  });

  test('looks each timer up by its primary key', () => {
    expect(queryPlan).toMatch(/SEARCH timers USING INDEX \w+ \(case_id=\?\)/);
  });
});
