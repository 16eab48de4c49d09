import { createTaskQueue } from '@/helpers/task-queue.helper';
import type {
  ScreenWakeLock,
  ShareSheet,
  SystemSettings,
  Vibrator,
} from '@/interfaces/system.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { createFakeNotifications, type FakeNotifications } from '../../dev/stand-ins/notifications';
import { createFakeClock, type FakeClock } from './fake-clock';
import { FAKE_CONTENT } from './fake-content';
import { createFakeLocale, type FakeLocale } from './fake-locale';
import { createFakeLogger, type FakeLogger } from './fake-logger';
import { createFakePhotoStorage, type FakePhotoStorage } from './fake-photo-storage';
import { createInMemoryRepositories } from './in-memory-repositories';

export interface FakeServices extends Services {
  /** The default fakes with their test controls. An overridden service does not use its fake. */
  fakes: {
    clock: FakeClock;
    locale: FakeLocale;
    logger: FakeLogger;
    notifications: FakeNotifications;
    photoStorage: FakePhotoStorage;
    systemSettings: jest.Mocked<SystemSettings>;
    screenWakeLock: jest.Mocked<ScreenWakeLock>;
    vibration: jest.Mocked<Vibrator>;
    sharing: jest.Mocked<ShareSheet>;
  };
}

/** Services in which everything, including the content, is a fake. */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  const fakes: FakeServices['fakes'] = {
    clock: createFakeClock(),
    locale: createFakeLocale(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications({ grantsPermission: true, exactAlarmsAllowed: true }),
    photoStorage: createFakePhotoStorage(),
    systemSettings: {
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openAlarmSettings: jest.fn().mockResolvedValue(undefined),
    },
    screenWakeLock: { acquire: jest.fn(), release: jest.fn() },
    vibration: { vibrate: jest.fn() },
    sharing: { shareText: jest.fn().mockResolvedValue(undefined) },
  };
  let generatedIdCount = 0;

  return {
    repositories: createInMemoryRepositories(),
    writeQueue: createTaskQueue(),
    reminderQueue: createTaskQueue(),
    photoQueue: createTaskQueue(),
    scheduler: fakes.notifications.scheduler,
    reminderCanceller: fakes.notifications.reminderCanceller,
    notificationStatus: fakes.notifications.notificationStatus,
    notificationTaps: fakes.notifications.notificationTaps,
    photoStorage: fakes.photoStorage,
    locale: fakes.locale,
    clock: fakes.clock,
    logger: fakes.logger,
    systemSettings: fakes.systemSettings,
    screenWakeLock: fakes.screenWakeLock,
    vibration: fakes.vibration,
    sharing: fakes.sharing,
    loadContent: () => ({ status: 'valid', content: FAKE_CONTENT }),
    generateId() {
      generatedIdCount += 1;
      return `id-${generatedIdCount}`;
    },
    ...overrides,
    fakes,
  };
}

/** Waits for the reminder and photo tasks that actions leave running in the background. */
export async function drainDeviceQueues({ reminderQueue, photoQueue }: Services): Promise<void> {
  await reminderQueue.enqueue(async () => undefined);
  await photoQueue.enqueue(async () => undefined);
}
