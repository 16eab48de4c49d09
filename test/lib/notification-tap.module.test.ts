import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Notification } from '@notifee/react-native';
import type * as TapModule from '@/lib/notification-tap.module';
import type * as NotificationModule from '@/lib/notification.module';
import { createFakeLogger } from '../fakes/fake-logger';
import { startNativeRuntime } from './doubles/native-runtime';
import { EVENT_TYPE, NotifeeDouble } from './doubles/notifee.double';

const EVENT_NAMES = {
  foreground: 'app.notifee.notification-event',
  background: 'app.notifee.notification-event-background',
};
const PRESS_ACTION = { id: 'default' };
const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

function loadAdapter() {
  const device = new NotifeeDouble();
  const { DeviceEventEmitter } = startNativeRuntime('ios', { NotifeeApiModule: device });
  const scheduler = jest
    .requireActual<typeof NotificationModule>('@/lib/notification.module')
    .createNotificationScheduler();
  const taps = jest
    .requireActual<typeof TapModule>('@/lib/notification-tap.module')
    .createNotificationTapSource(createFakeLogger());

  return {
    device,
    taps,
    listener: jest.fn(),
    async scheduleReminder(caseId: string, delayMinutes = 5): Promise<Notification> {
      await scheduler.schedule(caseId, 'soak', new Date(Date.now() + delayMinutes * 60_000), TEXT);
      return device.reminders[device.reminders.length - 1].notification;
    },
    emitEvent(
      state: keyof typeof EVENT_NAMES,
      type: keyof typeof EVENT_TYPE,
      notification: Notification
    ) {
      DeviceEventEmitter.emit(EVENT_NAMES[state], {
        type: EVENT_TYPE[type],
        detail: { notification },
      });
    },
  };
}

test.each(['foreground', 'background'] as const)('reports the case of a %s tap', async state => {
  const { taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  taps.subscribe(listener);

  emitEvent(state, 'press', await scheduleReminder('a'));

  expect(listener.mock.calls).toEqual([['a']]);
});

test('reports a tap that happened before the subscription', async () => {
  const { taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  emitEvent('background', 'press', await scheduleReminder('a'));

  taps.subscribe(listener);

  expect(listener.mock.calls).toEqual([['a']]);
});

test('reports the tap that launched the app', async () => {
  const { device, taps, listener, scheduleReminder } = loadAdapter();
  device.initialNotification = {
    notification: await scheduleReminder('a'),
    pressAction: PRESS_ACTION,
  };

  taps.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['a']]);
});

test('reports a tap once when it arrives through all three sources', async () => {
  const { device, taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  const notification = await scheduleReminder('a');
  device.initialNotification = { notification, pressAction: PRESS_ACTION };

  emitEvent('background', 'press', notification);
  taps.subscribe(listener);
  await flushPromises();
  emitEvent('foreground', 'press', notification);

  expect(listener.mock.calls).toEqual([['a']]);
});

test('reports a tap on a later reminder for the same case and step', async () => {
  const { taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  taps.subscribe(listener);

  emitEvent('foreground', 'press', await scheduleReminder('a', 5));
  emitEvent('foreground', 'press', await scheduleReminder('a', 10));

  expect(listener.mock.calls).toEqual([['a'], ['a']]);
});

test('ignores the launch intent that Android replays from Recents', async () => {
  const { device, taps, listener, scheduleReminder } = loadAdapter();
  device.initialNotification = { notification: await scheduleReminder('a') };

  taps.subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test.each(['delivered', 'dismissed'] as const)('ignores a %s event', async type => {
  const { taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  taps.subscribe(listener);

  emitEvent('background', type, await scheduleReminder('a'));

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a tap between two subscriptions for the second listener', async () => {
  const { taps, listener, scheduleReminder, emitEvent } = loadAdapter();
  const unsubscribe = taps.subscribe(jest.fn());
  unsubscribe();
  emitEvent('background', 'press', await scheduleReminder('a'));

  taps.subscribe(listener);

  expect(listener.mock.calls).toEqual([['a']]);
});
