import type { Database } from 'sql.js';
import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { createCase } from '@/stains/actions/create-case.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { getBundledContent } from '../../dev/bundled-content';
import { seedSampleData } from '../../dev/sample-data';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { createFakeServices, drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { createTestDatabase, createTestDriver } from '../fakes/test-database';
import { buildFavourite, insertCases, readStoredData } from '../repository/stored-data';
import { buildCaseAtStep, buildNewCaseInput, CASE_ID } from '../support/case-builders';

const CASE_ASSIGNMENTS = [
  "stain_titles_json = 'null'",
  `stain_titles_json = '{"en":"Coffee"}'`,
  'stain_titles_json = note',
  "stain_titles_json = X'00ff'",
  'created_at = note',
  "created_at = '2027-13-45T10:00:00.000Z'",
  "updated_at = ''",
  'last_active_at = 5',
  "state = 'archived'",
  "state = 'stopped'",
  "state = 'completed'",
  "cause = 'lava'",
  "material = 'kevlar'",
  "treated_with = 'lye'",
  "outcome = 'burnt'",
  "spot_test = 'skipped'",
  "stop_reason = 'late'",
  'fresh = 2',
  'current_step_index = -1',
  'current_step_index = 99',
  "attempt_number = 'many'",
  "item = 'boat'",
  "color = 'mauve'",
  "away_reminder_at = 'tonight'",
  "given_answers_json = '{}'",
  `log_json = replace(log_json, '2027-', 'secret')`,
  'guide_json = NULL',
  'guide_json = substr(guide_json, 1, 50)',
  "guide_json = '{}'",
  `guide_json = replace(guide_json, '"apply"', '"boil"')`,
  `warnings_json = '["secret"]'`,
  "missing_agents_json = '{}'",
  "checked_supply_ids_json = '[1]'",
];
const TIMER_ASSIGNMENTS = [
  "ends_at = 'soon'",
  "remaining_seconds = 'many'",
  'remaining_seconds = 1e15',
  "reminder_enabled = 'yes'",
];

let database: Database;
let services: FakeServices;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createFakeServices();
  services.repositories = createSqlRepositories(createTestDriver(database), services.logger);
});

async function readStatesById(): Promise<Record<string, string>> {
  const items = await services.repositories.cases.listCaseSummaries({
    state: null,
    limit: 500,
    offset: 0,
  });
  return Object.fromEntries(items.map(({ id, state }) => [id, state]));
}

async function readExternalData() {
  await drainDeviceQueues(services);
  const { photoStorage, notifications } = services.fakes;
  return {
    fileNames: [...photoStorage.fileNames],
    reminderCaseIds: notifications.getScheduledReminders().map(({ caseId }) => caseId),
  };
}

describe.each([
  ...CASE_ASSIGNMENTS.map(assignment => `UPDATE cases SET ${assignment} WHERE id = 'invalid'`),
  ...TIMER_ASSIGNMENTS.map(
    assignment => `UPDATE timers SET ${assignment} WHERE case_id = 'invalid'`
  ),
])('after %s', sql => {
  beforeEach(async () => {
    for (const caseId of ['valid', 'invalid']) {
      await services.repositories.cases.insertCase(
        buildCaseAtStep('dish_soap', { id: caseId, note: 'secret' })
      );
      await attachPhoto(services, { caseId, previousFileName: null, source: 'camera' });
      await setReminder(services, { caseId, stepId: 'dish_soap', enabled: true });
      await startTimer(services, { caseId, stepId: 'dish_soap' });
    }
    database.run(sql);
  });

  test('only that case is listed as unreadable', async () => {
    expect(await readStatesById()).toEqual({ valid: 'in_progress', invalid: 'unreadable' });
  });

  test('the log names the column without its value', async () => {
    await readStatesById();

    expect(services.fakes.logger.entries).toEqual([
      expect.stringContaining('Invalid column: name='),
    ]);
    expect(services.fakes.logger.entries[0]).not.toContain('secret');
  });

  test('deleteCases removes its photo and reminder', async () => {
    await deleteCases(services, ['invalid']);

    expect(await readStatesById()).toEqual({ valid: 'in_progress' });
    expect(await readExternalData()).toEqual({
      fileNames: ['photo-1.jpg'],
      reminderCaseIds: ['valid'],
    });
  });

  test('reconcileStorage keeps both photos and the reminder of the valid case', async () => {
    await reconcileStorage(services);

    expect(await readExternalData()).toEqual({
      fileNames: ['photo-1.jpg', 'photo-2.jpg'],
      reminderCaseIds: expect.arrayContaining(['valid']),
    });
  });

  test('a new case is created', async () => {
    expect(await createCase(services, FAKE_CONTENT, buildNewCaseInput())).toBe('created');
  });
});

describe.each(["'{'", "'null'", `'["lava"]'`, "X'00ff'"])('missingAgents stored as %s', value => {
  beforeEach(async () => {
    await services.repositories.preferences.saveUnitSystem('us');
    database.run(`INSERT INTO preferences VALUES ('missingAgents', ${value})`);
  });

  test('alone falls back to its default', async () => {
    expect(await services.repositories.preferences.getPreferences()).toEqual({
      missingAgents: [],
      unitSystem: 'us',
    });
  });

  test('does not prevent a guide from starting', async () => {
    await createCase(services, FAKE_CONTENT, buildNewCaseInput());

    await startGuide(services, FAKE_CONTENT, CASE_ID);

    expect(await readStatesById()).toEqual({ [CASE_ID]: 'in_progress' });
  });
});

test('a favourite with invalid answers is alone listed without a stain', async () => {
  const { favourites } = services.repositories;
  await favourites.insertFavourite(buildFavourite({ stainId: 'tea' }));
  database.run("UPDATE favourites SET draft_json = '{}'");
  await favourites.insertFavourite(buildFavourite());

  expect(await favourites.listFavourites()).toMatchObject([
    { draft: { stainId: 'coffee' } },
    { draft: { stainId: null } },
  ]);
});

test('no case that the app writes from the bundled content is unreadable', async () => {
  const content = getBundledContent();
  // The thousands of intermediate writes stay in memory, and only each finished case goes to SQLite.
  const inMemoryServices = createFakeServices();
  await seedSampleData(inMemoryServices, content, content.stains.length);
  const { cases } = await readStoredData(inMemoryServices.repositories);

  await insertCases(services.repositories, cases);

  expect(Object.values(await readStatesById())).not.toContain('unreadable');
});
