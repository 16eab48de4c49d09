import { createCase } from '@/stains/actions/create-case.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import type { Services } from '@/stains/interfaces/services.interface';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { createFakeServices } from '../fakes/fake-services';
import { createSqliteRepositories } from '../fakes/test-database';
import { insertCases } from '../repository/stored-data';
import { buildCaseSeries, buildNewCaseInput } from '../support/case-builders';

async function createServicesWithFinalCases(caseCount: number): Promise<Services> {
  const repositories = await createSqliteRepositories();
  await insertCases(
    repositories,
    buildCaseSeries(caseCount, { state: 'stopped', stopReason: 'mold' })
  );
  return createFakeServices({ repositories });
}

test.each([
  { caseNumber: 499, expectedResult: 'created', expectedCount: 499 },
  { caseNumber: 500, expectedResult: 'created', expectedCount: 500 },
  { caseNumber: 501, expectedResult: 'limit_reached', expectedCount: 500 },
])(
  'case $caseNumber resolves to $expectedResult',
  async ({ caseNumber, expectedResult, expectedCount }) => {
    const services = await createServicesWithFinalCases(caseNumber - 1);

    expect(await createCase(services, FAKE_CONTENT, buildNewCaseInput())).toBe(expectedResult);

    expect(await services.repositories.cases.countCases()).toBe(expectedCount);
  }
);

test('repeating the creation of case 500 does not report the limit', async () => {
  const services = await createServicesWithFinalCases(499);
  await createCase(services, FAKE_CONTENT, buildNewCaseInput());

  expect(await createCase(services, FAKE_CONTENT, buildNewCaseInput())).toBe('created');
});

test('a refused case is created after another case is deleted', async () => {
  const services = await createServicesWithFinalCases(500);
  await createCase(services, FAKE_CONTENT, buildNewCaseInput());

  await deleteCases(services, ['series-0']);

  expect(await createCase(services, FAKE_CONTENT, buildNewCaseInput())).toBe('created');
});
