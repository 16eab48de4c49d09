import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import { defineContractTests } from '../repository/contract/repository-contract';
import { PLATFORMS } from './doubles/native-runtime';
import { loadSqlDriver } from './doubles/sqlite.double';

describe.each(PLATFORMS)('the SQL repositories on the %s adapter', platform => {
  defineContractTests(async () => {
    const { driver } = await loadSqlDriver(platform);
    return createSqlRepositories(driver, createFakeLogger());
  });
});
