import type { Database } from 'sql.js';
import { createTaskQueue } from '@/helpers/task-queue.helper';
import type { SqlDriver } from '@/interfaces/sql.interface';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import type { Services } from '@/stains/interfaces/services.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import { createFakeServices, drainDeviceQueues, type FakeServices } from '../fakes/fake-services';
import { createTestDriver, FAILING_STATEMENT } from '../fakes/test-database';
import { readStoredData, type StoredData } from '../repository/stored-data';

export interface Fault {
  /** Index among the SQL statements and the file and notification calls of one task. */
  callIndex: number;
  /** True when every later call fails too, as when the process is killed. */
  persistent: boolean;
}

/** Real SQLite with fake files, reminders and clock, all of which outlive a restart. */
export interface FaultInjector {
  services: FakeServices;
  /** Rethrows a rejection that fault did not cause. */
  runTask(
    task: () => Promise<unknown>,
    fault: Fault | null
  ): Promise<{ rejected: boolean; callCount: number }>;
  /** Discards the in-memory state and runs the start-up reconciliation. */
  restartApp(): Promise<void>;
  /** Reads through a separate connection that never fails. */
  readData(): Promise<StoredData>;
}

export function createFaultInjector(database: Database): FaultInjector {
  const readerRepositories = createSqlRepositories(createTestDriver(database), createFakeLogger());
  const baseServices = createFakeServices();
  let activeFault: Fault | null = null;
  let callCount = 0;

  /** Returns true when the registered call must fail. */
  function registerCall(): boolean {
    const callIndex = callCount;
    callCount += 1;
    if (activeFault === null) {
      return false;
    }
    return activeFault.persistent
      ? callIndex >= activeFault.callIndex
      : callIndex === activeFault.callIndex;
  }

  function injectFault<Arguments extends unknown[], Result>(
    method: (...args: Arguments) => Promise<Result>
  ): (...args: Arguments) => Promise<Result> {
    return (...args) =>
      registerCall() ? Promise.reject(new Error('injected_failure')) : method(...args);
  }

  function createProcessState(): Pick<Services, 'repositories' | 'writeQueue'> {
    const { openConnection, deleteDatabase } = createTestDriver(database, statement =>
      registerCall() ? FAILING_STATEMENT : statement
    );
    const driver: SqlDriver = {
      openConnection: injectFault(openConnection),
      deleteDatabase: injectFault(deleteDatabase),
    };
    return {
      repositories: createSqlRepositories(driver, baseServices.logger),
      writeQueue: createTaskQueue(),
    };
  }

  const { scheduler, reminderCanceller, notificationStatus, photoStorage } = baseServices;
  const services: FakeServices = {
    ...baseServices,
    ...createProcessState(),
    scheduler: {
      requestPermission: injectFault(scheduler.requestPermission),
      schedule: injectFault(scheduler.schedule),
      cancel: injectFault(scheduler.cancel),
    },
    reminderCanceller: {
      cancelAll: injectFault(reminderCanceller.cancelAll),
      cancelAllExcept: injectFault(reminderCanceller.cancelAllExcept),
    },
    notificationStatus: { getStatus: injectFault(notificationStatus.getStatus) },
    photoStorage: {
      getPhotoUri: photoStorage.getPhotoUri,
      importPhoto: injectFault(photoStorage.importPhoto),
      listPhotoFileNames: injectFault(photoStorage.listPhotoFileNames),
      deletePhoto: injectFault(photoStorage.deletePhoto),
      deletePickerCopies: injectFault(photoStorage.deletePickerCopies),
    },
  };

  return {
    services,
    async runTask(task, fault) {
      activeFault = fault;
      callCount = 0;
      try {
        await task().finally(() => drainDeviceQueues(services));
        return { rejected: false, callCount };
      } catch (error) {
        if (!String(error).includes('injected_failure')) {
          throw error;
        }
        return { rejected: true, callCount };
      } finally {
        activeFault = null;
      }
    },
    restartApp() {
      Object.assign(services, createProcessState());
      return reconcileStorage(services);
    },
    readData: () => readStoredData(readerRepositories),
  };
}
