import { createLogger } from '@/helpers/logger.helper';
import { createTaskQueue } from '@/helpers/task-queue.helper';
import type { SqlDriver } from '@/interfaces/sql.interface';
import { loadContent } from '@/stains/content/load-content';
import type { Services } from '@/stains/interfaces/services.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { getBundledContent } from './bundled-content';
import { failPhotoImports, injectFault } from './faults';
import type { PreviewOptions } from './preview-options';
import { seedGeneratedFavourites, seedRunningTimers, seedSampleData } from './sample-data';
import { createPersistentDriver, createTemporaryDriver } from './stand-ins/browser-database';
import { createBrowserLocale } from './stand-ins/browser-locale';
import { createBrowserPhotoStorage } from './stand-ins/browser-photo-storage';
import { browserShareSheet } from './stand-ins/browser-share-sheet';
import { browserVibrator } from './stand-ins/browser-vibrator';
import { createFakeNotifications } from './stand-ins/notifications';

async function addSampleDataAndFaults(
  { sampleCaseCount, timerCount, favouriteCount, missingAgents, faults }: PreviewOptions,
  services: Services,
  driver: SqlDriver
): Promise<void> {
  const content = getBundledContent();
  if (sampleCaseCount > 0) {
    await seedSampleData(services, content, sampleCaseCount);
  }
  await seedRunningTimers(services, content, timerCount);
  await seedGeneratedFavourites(services, content, favouriteCount);
  if (missingAgents.length > 0) {
    await services.repositories.preferences.saveMissingAgents(missingAgents);
  }
  for (const fault of faults) {
    await injectFault(fault, { services, driver, content });
  }
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const { sampleCaseCount, timerCount, favouriteCount } = options;
  const { missingAgents, tappedCaseId, denials, faults } = options;
  const hasSampleData = sampleCaseCount + timerCount + favouriteCount + missingAgents.length > 0;
  // Sample data and faults never touch the cases and photos that were entered by hand.
  const isTemporary = hasSampleData || faults.length > 0;
  const driver = isTemporary ? createTemporaryDriver() : createPersistentDriver();
  const notifications = createFakeNotifications({
    grantsPermission: !denials.includes('notifications'),
    exactAlarmsAllowed: !denials.includes('alarms'),
  });
  const logger = createLogger(entry => console.warn(entry));

  const services: Services = {
    repositories: createSqlRepositories(driver, logger),
    writeQueue: createTaskQueue(),
    reminderQueue: createTaskQueue(),
    photoQueue: createTaskQueue(),
    scheduler: notifications.scheduler,
    reminderCanceller: notifications.reminderCanceller,
    notificationStatus: notifications.notificationStatus,
    notificationTaps: notifications.notificationTaps,
    photoStorage: await createBrowserPhotoStorage(isTemporary ? 'temporary-photos' : 'photos'),
    locale: createBrowserLocale(options.languageCode, options.countryCode),
    clock: { getNow: () => new Date() },
    logger,
    systemSettings: {
      openAppSettings: async () => console.info('systemSettings.openAppSettings called'),
      openAlarmSettings: async () => console.info('systemSettings.openAlarmSettings called'),
    },
    screenWakeLock: { acquire: () => {}, release: () => {} },
    vibration: browserVibrator,
    sharing: browserShareSheet,
    loadContent,
    generateId: () => crypto.randomUUID(),
  };

  if (isTemporary) {
    await addSampleDataAndFaults(options, services, driver);
  }
  if (denials.includes('photos')) {
    failPhotoImports(services, 'permission_denied');
  }
  if (tappedCaseId !== null) {
    notifications.tapReminder(tappedCaseId);
  }
  return services;
}
