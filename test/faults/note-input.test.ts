import { saveNote } from '@/stains/actions/save-note.action';
import { findStoredCase } from '../actions/action-setup';
import { getTimeAfter, START_TIME } from '../fakes/fake-clock';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { createSqliteRepositories } from '../fakes/test-database';
import { buildCase, CASE_ID } from '../support/case-builders';

let services: FakeServices;

// The case is final, so that each test also covers editing the note of a final case.
beforeEach(async () => {
  services = createFakeServices({ repositories: await createSqliteRepositories() });
  await services.repositories.cases.insertCase(
    buildCase({ state: 'stopped', stopReason: 'mold', note: 'Previous' })
  );
});

test('stores 1,000 code points of emoji, quotes and SQL unchanged', async () => {
  const prefix = `«Ёлка» "it's" ?1 %_\\\n'); DROP TABLE cases; -- `;
  const note = prefix + '🍷'.repeat(1000 - prefix.length);

  expect(await saveNote(services, { caseId: CASE_ID, note })).toBe('saved');

  expect(await findStoredCase(services)).toMatchObject({ note });
});

test.each(['', '007', ' padded \n', 'null'])('stores the note %j unchanged', async note => {
  await saveNote(services, { caseId: CASE_ID, note });

  expect(await findStoredCase(services)).toMatchObject({ note });
});

test.each([
  ['1,001 code points', '🍷'.repeat(1001)],
  ['a 1 MB paste', 'a'.repeat(1_000_000)],
])('refuses %s and keeps the previous note', async (_description, note) => {
  expect(await saveNote(services, { caseId: CASE_ID, note })).toBe('too_long');

  expect(await findStoredCase(services)).toMatchObject({ note: 'Previous' });
});

test('keeps the text after U+0000', async () => {
  await saveNote(services, { caseId: CASE_ID, note: 'Left\u0000 cuff' });

  expect(await findStoredCase(services)).toMatchObject({ note: 'Left cuff' });
});

test('changes updatedAt but not lastActiveAt', async () => {
  services.fakes.clock.advanceSeconds(60);

  await saveNote(services, { caseId: CASE_ID, note: 'Left cuff' });

  expect(await findStoredCase(services)).toMatchObject({
    updatedAt: getTimeAfter(60).toISOString(),
    lastActiveAt: START_TIME,
  });
});
