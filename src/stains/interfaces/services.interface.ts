import type { LocaleSource } from '@/interfaces/locale.interface';
import type { Logger } from '@/interfaces/logger.interface';
import type {
  ReminderCanceller,
  NotificationScheduler,
  NotificationStatusSource,
  NotificationTapSource,
} from '@/interfaces/notification.interface';
import type { PhotoStorage } from '@/interfaces/photo.interface';
import type {
  Clock,
  ScreenWakeLock,
  ShareSheet,
  SystemSettings,
  Vibrator,
} from '@/interfaces/system.interface';
import type { TaskQueue } from '@/interfaces/task-queue.interface';
import type { ContentResult } from './content.interface';
import type { Repositories } from './repository.interface';

/** Everything that App needs from the device. Each entry point builds one. */
export interface Services {
  repositories: Repositories;
  /** Serializes each read-modify-write sequence. Its tasks await only the database. */
  writeQueue: TaskQueue;
  /** Serializes scheduling and cancelling. Its tasks may await writeQueue. */
  reminderQueue: TaskQueue;
  /** Serializes the use and deletion of photo files. Its tasks may await writeQueue. */
  photoQueue: TaskQueue;
  scheduler: NotificationScheduler;
  reminderCanceller: ReminderCanceller;
  notificationStatus: NotificationStatusSource;
  notificationTaps: NotificationTapSource;
  photoStorage: PhotoStorage;
  locale: LocaleSource;
  clock: Clock;
  logger: Logger;
  systemSettings: SystemSettings;
  screenWakeLock: ScreenWakeLock;
  vibration: Vibrator;
  sharing: ShareSheet;
  loadContent(): ContentResult;
  generateId(): string;
}
