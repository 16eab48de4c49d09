import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import type { IMPLEMENTATIONS } from '../repository/implementations';
import { PLATFORMS } from './doubles/native-runtime';
import { loadSqlDriver } from './doubles/sqlite.double';

export const DEVICE_IMPLEMENTATIONS: typeof IMPLEMENTATIONS = PLATFORMS.map(platform => [
  `the ${platform} adapter`,
  async () => createSqlRepositories((await loadSqlDriver(platform)).driver),
]);
