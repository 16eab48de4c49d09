import type { Logger } from '@/interfaces/logger.interface';
import type { SqlDriver } from '@/interfaces/sql.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createCaseRepository } from './case.repository';
import { createFavouriteRepository } from './favourite.repository';
import { createLazyConnection } from './lazy-connection';
import { createMaintenanceRepository } from './maintenance.repository';
import { createPreferenceRepository } from './preference.repository';
import { createTimerRepository } from './timer.repository';

export function createSqlRepositories(driver: SqlDriver, logger: Logger): Repositories {
  const connection = createLazyConnection(driver, logger);
  return {
    cases: createCaseRepository(connection, logger),
    timers: createTimerRepository(connection, logger),
    favourites: createFavouriteRepository(connection, logger),
    preferences: createPreferenceRepository(connection, logger),
    maintenance: createMaintenanceRepository(connection),
  };
}
