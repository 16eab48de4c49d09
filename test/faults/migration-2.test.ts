import type { Database } from 'sql.js';
import type { SqlRow } from '@/interfaces/sql.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { findFailedTest, listCompletedSteps, listUsedAgents } from '@/stains/rules/case-log.rule';
import { applyGuideRestart } from '@/stains/rules/guide-start.rule';
import { getResumeCheck } from '@/stains/rules/resume.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { getTimeAfter } from '../fakes/fake-clock';
import { createFakeLogger } from '../fakes/fake-logger';
import { createFailingDriver, queryColumn } from '../fakes/test-database';
import { loadDatabaseFixture, openRepositories } from './database-fixture';

const OLD_STEPS = [
  { id: 'dish_soap', kind: 'apply', cleaningAgent: 'dish_soap', timerSeconds: 300 },
  { id: 'check', kind: 'check', cleaningAgent: null, timerSeconds: null },
  { id: 'test_oxygen', kind: 'spot_test', cleaningAgent: 'oxygen_bleach', timerSeconds: 300 },
  { id: 'oxygen_soak', kind: 'apply', cleaningAgent: 'oxygen_bleach', timerSeconds: 3600 },
  { id: 'dry', kind: 'dry', cleaningAgent: null, timerSeconds: null },
];

const RELEASED_VARIANT_IDS = `sturdy sturdy_old sturdy_heat nylon nylon_old denim denim_old wool
  wool_old silk silk_old unknown unknown_old unknown_heat cover cover_old gentle gentle_old
  gentle_unknown gentle_unknown_old gentle_cover rinse_only rinse_only_gentle
  rinse_only_cover`.split(/\s+/);

let database: Database;

function updateOldCase(caseId: string, row: SqlRow): void {
  const assignments = Object.keys(row).map(column => `${column} = ?`);
  database.run(`UPDATE cases SET ${assignments} WHERE id = ?`, [...Object.values(row), caseId]);
}

/** The case 'timer-running' is in progress on OLD_STEPS, and follows the case 'completed'. */
beforeEach(async () => {
  database = await loadDatabaseFixture(1);
  const [json] = queryColumn(database, "SELECT guide_json FROM cases WHERE id = 'timer-running'");
  const guide = JSON.parse(String(json));
  const steps = OLD_STEPS.map(step => ({ ...guide.steps[0], ...step }));
  updateOldCase('timer-running', { guide_json: JSON.stringify({ ...guide, steps }) });
});

async function migrateCase(row: SqlRow = {}, caseId = 'timer-running'): Promise<Case> {
  updateOldCase(caseId, { id: caseId, ...row });
  return (await openRepositories(database).cases.findCase(caseId))!;
}

function migrateFavourites(variantIds: string[]) {
  database.run('DELETE FROM favourites');
  for (const variantId of variantIds) {
    database.run("INSERT INTO favourites VALUES (?, '2027-01-01T10:00:00Z')", [`tea.${variantId}`]);
  }
  return openRepositories(database).favourites.listFavourites();
}

describe('the log', () => {
  test('records a jump to the closing steps as a confirmed check', async () => {
    const { log } = await migrateCase({
      current_step_index: 4,
      completed_step_ids_json: '["dish_soap","check"]',
    });

    expect(log.map(entry => entry.type)).toEqual(['step_completed', 'check_confirmed']);
  });

  test('records a check that led to the next step as completed', async () => {
    const { log } = await migrateCase({
      current_step_index: 2,
      completed_step_ids_json: '["dish_soap","check"]',
    });

    expect(log.map(entry => entry.type)).toEqual(['step_completed', 'step_completed']);
  });

  test('keeps the agent of a reopened step without completing the step', async () => {
    const stainCase = await migrateCase({
      current_step_index: 1,
      completed_step_ids_json: '["dish_soap"]',
      used_agents_json: '["dish_soap","oxygen_bleach"]',
    });

    expect(listUsedAgents(stainCase)).toContain('oxygen_bleach');
    expect(listCompletedSteps(stainCase)).toMatchObject([{ id: 'dish_soap' }]);
  });

  test('names the agent of the failed test that stopped the case', async () => {
    const stainCase = await migrateCase({
      current_step_index: 2,
      state: 'stopped',
      stop_reason: 'spot_test_failed',
      spot_test: 'failed',
    });

    expect(findFailedTest(stainCase)).toMatchObject({ agent: 'oxygen_bleach' });
  });
});

describe('an open case', () => {
  const content = getBundledContent();
  const now = getTimeAfter(0);

  test('resumes through the guide_updated check', async () => {
    expect(getResumeCheck(content, await migrateCase(), null, now)).toBe('guide_updated');
  });

  test('on a safe alternative restarts without any agent', async () => {
    const stainCase = await migrateCase({ uses_alternative: 1, spot_test: 'failed' });

    const { guide } = applyGuideRestart(content, stainCase, now);

    expect(guide?.steps.filter(step => step.cleaningAgent !== null)).toEqual([]);
  });

  test('gives a running soak its own duration as the maximum', async () => {
    database.run("UPDATE timers SET step_id = 'oxygen_soak'");
    await migrateCase({ current_step_index: 3 });

    expect(await openRepositories(database).timers.findTimer('timer-running')).toMatchObject({
      durationSeconds: 3600,
      maxDurationSeconds: 3600,
    });
  });

  test.each([
    ['running', '2027-01-06T11:05:00.000Z', '2027-01-06T10:05:00.000Z'],
    ['paused', null, '2027-01-06T08:05:00.000Z'],
  ])('records when a %s soak started', async (_state, endsAt, expectedTime) => {
    database.run("UPDATE timers SET step_id = 'oxygen_soak', ends_at = ?", [endsAt]);
    await migrateCase({ current_step_index: 3, last_active_at: '2027-01-06T09:00:00.000Z' });

    const timer = await openRepositories(database).timers.findTimer('timer-running');

    expect(timer?.soakStartedAt).toBe(expectedTime);
  });
});

describe('the given answers', () => {
  test('omit an unknown fabric that may have been the default of a stop', async () => {
    const { givenAnswers } = await migrateCase({ material: 'unknown' }, 'stopped');

    expect(givenAnswers.material).toBeNull();
  });

  test('keep an unknown fabric that Triage required', async () => {
    const { givenAnswers } = await migrateCase({ material: 'unknown' });

    expect(givenAnswers.material).toBe('unknown');
  });
});

describe('the attempt history', () => {
  test('counts an unchanged previous attempt', async () => {
    updateOldCase('completed', { outcome: 'unchanged' });

    expect(await migrateCase()).toMatchObject({ attemptNumber: 2, unchangedCount: 1 });
  });

  test('counts a deleted previous attempt', async () => {
    expect(await migrateCase({ previous_case_id: 'deleted' })).toMatchObject({ attemptNumber: 2 });
  });
});

describe('the favourites', () => {
  test.each([
    ['sturdy_heat', 'tea.washable.cotton.colored.fresh.heat'],
    ['wool_old', 'tea.washable.wool.colored.old'],
    ['gentle_unknown', 'tea.washable.blend.colored.fresh.delicate'],
    ['rinse_only_gentle', 'tea.washable.wool.colored.fresh.treated.unknown'],
  ])('map the variant %s to %s', async (variantId, guideId) => {
    expect(await migrateFavourites([variantId])).toMatchObject([{ guideId }]);
  });

  test('get distinct answers for every released variant', async () => {
    const favourites = await migrateFavourites(RELEASED_VARIANT_IDS);

    const drafts = new Set(favourites.map(({ draft }) => JSON.stringify(draft)));
    expect(drafts.size).toBe(RELEASED_VARIANT_IDS.length);
  });

  test('keep an unknown variant that gets the id of another', async () => {
    expect(await migrateFavourites(['sturdy', 'unreleased'])).toMatchObject([
      { draft: { stainId: 'tea' } },
      { draft: { stainId: 'tea' } },
    ]);
  });
});

test.each<SqlRow>([
  { guide_json: '{' },
  { guide_json: '{}' },
  { guide_json: '{"steps":[null],"supplies":[]}' },
  { used_agents_json: 'null' },
  { stain_titles_json: 'null' },
  { material: 'kevlar' },
  { last_active_at: '' },
])('a case with %j is alone unreadable, and keeps its photo', async row => {
  updateOldCase('completed', row);
  const { cases } = openRepositories(database);

  const items = await cases.listCaseSummaries({ state: null, limit: 10, offset: 0 });

  expect(items.filter(({ state }) => state === 'unreadable')).toMatchObject([{ id: 'completed' }]);
  expect(await cases.listPhotoFileNames()).toHaveLength(1);
});

test.each([/RENAME TO/, /UPDATE cases/, /UPDATE favourites/, /user_version = 2/])(
  'a failure at %s leaves the version 1 rows and schema',
  async sqlPattern => {
    const dumpSql = `SELECT * FROM sqlite_master; SELECT * FROM cases; SELECT * FROM timers;
      SELECT * FROM favourites; PRAGMA user_version`;
    const expectedDump = database.exec(dumpSql);
    const driver = createFailingDriver(database, sqlPattern);
    const { cases } = createSqlRepositories(driver, createFakeLogger());

    await expect(cases.countCases()).rejects.toThrow('injected_failure');

    expect(database.exec(dumpSql)).toEqual(expectedDump);
  }
);
