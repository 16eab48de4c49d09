import { createInMemoryRepositories } from '../fakes/in-memory-repositories';
import { createSqliteRepositories } from '../fakes/test-database';
import { defineContractTests } from './contract/repository-contract';

describe('the in-memory fake', () => {
  defineContractTests(async () => createInMemoryRepositories());
});

describe('the SQL repositories on sql.js', () => {
  defineContractTests(createSqliteRepositories);
});
