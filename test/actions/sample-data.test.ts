import { isCountingDown } from '@/stains/rules/timer.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { seedSampleData } from '../../dev/sample-data';
import { readStoredData } from '../repository/stored-data';
import { createTestServices, type TestServices } from '../support/test-services';

const CASE_COUNT = 40;

const content = getBundledContent();

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  await seedSampleData(services, content, CASE_COUNT);
});

test('numbers the cases from newest to oldest', async () => {
  const { cases } = await readStoredData(services.repositories);

  expect(cases.map(({ id }) => id)).toEqual(
    Array.from({ length: CASE_COUNT }, (_, index) => `sample-${index}`)
  );
});

test('covers every state in the six newest cases', async () => {
  const { cases } = await readStoredData(services.repositories);

  expect(cases.slice(0, 6)).toMatchObject([
    { stainId: 'red_wine', state: 'in_progress' },
    { stainId: 'cooking_oil', state: 'completed', outcome: 'removed' },
    { stainId: 'general_mold', state: 'stopped' },
    { stainId: 'ballpoint_ink', state: 'paused' },
    { stainId: 'lipstick', state: 'completed', outcome: 'improved' },
    { stainId: 'coffee', state: 'triage' },
  ]);
});

test('closes every older case', async () => {
  const finalCaseIds = await services.repositories.cases.listOldestFinalCaseIds(CASE_COUNT);

  expect(finalCaseIds).toHaveLength(CASE_COUNT - 3);
});

test('leaves the timer of the newest case counting down', async () => {
  const timer = await services.repositories.timers.findTimer('sample-0');

  expect(timer && isCountingDown(timer, services.clock.getNow())).toBe(true);
});

test('adds four favourites', async () => {
  expect(await services.repositories.favourites.listFavourites()).toHaveLength(4);
});

test('changes nothing when it runs again', async () => {
  const expectedData = await readStoredData(services.repositories);
  services.fakes.clock.advanceSeconds(60);

  await seedSampleData(services, content, CASE_COUNT);

  expect(await readStoredData(services.repositories)).toEqual(expectedData);
});
