import { v4 as generateUuid } from 'uuid';
import { createLogger } from '@/helpers/logger.helper';
import { createTaskQueue } from '@/helpers/task-queue.helper';
import { localeSource } from '@/lib/locale.module';
import { createNotificationTapSource } from '@/lib/notification-tap.module';
import {
  createNotificationScheduler,
  reminderCanceller,
  notificationStatusSource,
} from '@/lib/notification.module';
import { createPhotoStorage } from '@/lib/photo.module';
import { shareSheet } from '@/lib/sharing.module';
import { createSqlDriver } from '@/lib/sql.module';
import { systemSettings } from '@/lib/system-settings.module';
import { vibrator } from '@/lib/vibration.module';
import { createScreenWakeLock } from '@/lib/wake-lock.module';
import { loadContent } from '@/stains/content/load-content';
import type { Services } from '@/stains/interfaces/services.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';

/**
 * Opens no database and loads no content, because Android also evaluates the bundle in the
 * background each time that it delivers a reminder.
 */
export function createDeviceServices(): Services {
  // React Native forwards the console to the system log, in release builds too.
  const logger = createLogger(entry => console.error(entry));
  return {
    repositories: createSqlRepositories(createSqlDriver(), logger),
    writeQueue: createTaskQueue(),
    reminderQueue: createTaskQueue(),
    photoQueue: createTaskQueue(),
    scheduler: createNotificationScheduler(),
    reminderCanceller,
    notificationStatus: notificationStatusSource,
    notificationTaps: createNotificationTapSource(logger),
    photoStorage: createPhotoStorage(logger),
    locale: localeSource,
    clock: { getNow: () => new Date() },
    logger,
    systemSettings,
    screenWakeLock: createScreenWakeLock(),
    vibration: vibrator,
    sharing: shareSheet,
    // With Metro's inline requires, the wrapper defers evaluating the JSON until the first call.
    loadContent: () => loadContent(),
    generateId: () => generateUuid(),
  };
}
