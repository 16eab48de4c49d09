import { existsSync } from 'node:fs';
import { getReminderId } from '@/helpers/reminder-id.helper';
import type * as NotificationModule from '@/lib/notification.module';
import { type PlatformName, PLATFORMS, startNativeRuntime } from './doubles/native-runtime';
import { ALARM_TYPE, AUTHORIZATION_STATUS, NotifeeDouble } from './doubles/notifee.double';

const NOW = new Date('2027-01-08T10:00:00Z');
const FIRE_AT = new Date('2027-01-08T10:05:00Z');
const TEXT = { title: 'Time is up', body: 'Check the stain', channelName: 'Timers' };

function loadAdapter(platform: PlatformName) {
  const device = new NotifeeDouble();
  startNativeRuntime(platform, { NotifeeApiModule: device });
  const adapter = jest.requireActual<typeof NotificationModule>('@/lib/notification.module');
  return {
    device,
    scheduler: adapter.createNotificationScheduler(),
    canceller: adapter.reminderCanceller,
    statusSource: adapter.notificationStatusSource,
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe.each(PLATFORMS)('reminders on %s', platform => {
  test('schedule resolves to the reminder id of the case', async () => {
    const { scheduler } = loadAdapter(platform);

    expect(await scheduler.schedule('a', 'soak', FIRE_AT, TEXT)).toBe(getReminderId('a'));
  });

  test('schedule rounds fireAt up to a whole second', async () => {
    const { device, scheduler } = loadAdapter(platform);

    await scheduler.schedule('a', 'soak', new Date('2027-01-08T10:04:59.001Z'), TEXT);

    expect(device.reminders[0].trigger.timestamp).toBe(FIRE_AT.getTime());
  });

  test('schedule uses the given title and body', async () => {
    const { device, scheduler } = loadAdapter(platform);

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    expect(device.reminders[0].notification).toMatchObject({ title: TEXT.title, body: TEXT.body });
  });

  test('schedule accepts a reminder without a step', async () => {
    const { device, scheduler } = loadAdapter(platform);

    await scheduler.schedule('a', null, FIRE_AT, TEXT);

    expect(device.reminders).toMatchObject([{ notification: { data: { caseId: 'a' } } }]);
  });

  test('schedule requests the default sound', async () => {
    const { device, scheduler } = loadAdapter(platform);

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    expect(device.reminders[0].notification[platform]?.sound).toBe('default');
  });

  test('schedule replaces the previous reminder of the case', async () => {
    const { device, scheduler } = loadAdapter(platform);
    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    await scheduler.schedule('a', 'rinse', FIRE_AT, TEXT);

    expect(device.reminders).toMatchObject([{ notification: { data: { stepId: 'rinse' } } }]);
  });

  test.each([-60_000, 0, 1000])('a lead time of %d ms leaves no reminder', async leadTimeMs => {
    const { device, scheduler } = loadAdapter(platform);
    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    await scheduler.schedule('a', 'soak', new Date(NOW.getTime() + leadTimeMs), TEXT);

    expect(device.reminders).toEqual([]);
  });

  test('cancel keeps the reminders of other cases', async () => {
    const { device, scheduler } = loadAdapter(platform);
    const firstId = await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);
    const secondId = await scheduler.schedule('b', 'soak', FIRE_AT, TEXT);

    await scheduler.cancel(firstId);

    expect(device.reminders).toMatchObject([{ notification: { id: secondId } }]);
  });

  test('cancelAllExcept removes the other pending and displayed reminders', async () => {
    const { device, scheduler, canceller } = loadAdapter(platform);
    const keptId = await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);
    await scheduler.schedule('b', 'soak', FIRE_AT, TEXT);
    device.displayedIds = ['case-c', 'case-d'];

    await canceller.cancelAllExcept([keptId, 'case-c']);

    expect(device).toMatchObject({
      reminders: [{ notification: { id: keptId } }],
      displayedIds: ['case-c'],
    });
  });

  test('cancelAll removes every reminder', async () => {
    const { device, scheduler, canceller } = loadAdapter(platform);
    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);
    await scheduler.schedule('b', 'soak', FIRE_AT, TEXT);

    await canceller.cancelAll();

    expect(device.reminders).toEqual([]);
  });
});

describe('an Android reminder', () => {
  test.each([
    { exactAlarmsAllowed: true, expected: 'exactWhileIdle' },
    { exactAlarmsAllowed: false, expected: 'inexactWhileIdle' },
  ] as const)('uses $expected when exactAlarmsAllowed is $exactAlarmsAllowed', async testCase => {
    const { device, scheduler } = loadAdapter('android');
    device.exactAlarmsAllowed = testCase.exactAlarmsAllowed;

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    expect(device.reminders[0].trigger.alarmManager).toEqual({
      type: ALARM_TYPE[testCase.expected],
    });
  });

  test('uses a channel that exists and has a sound', async () => {
    const { device, scheduler } = loadAdapter('android');

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    expect([...device.channels.values()]).toMatchObject([
      { id: device.reminders[0].notification.android?.channelId, sound: 'default' },
    ]);
  });

  test('launches the app when tapped', async () => {
    const { device, scheduler } = loadAdapter('android');

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    expect(device.reminders[0].notification.android?.pressAction?.launchActivity).toBe('default');
  });

  test('names a small icon that the Android project contains', async () => {
    const { device, scheduler } = loadAdapter('android');

    await scheduler.schedule('a', 'soak', FIRE_AT, TEXT);

    const iconName = device.reminders[0].notification.android?.smallIcon;
    expect(existsSync(`android/app/src/main/res/drawable-mdpi/${iconName}.png`)).toBe(true);
  });
});

describe('requestPermission', () => {
  test.each([
    ['authorized', true],
    ['denied', false],
  ] as const)('resolves the answer %s to %s', async (answer, expected) => {
    const { device, scheduler } = loadAdapter('ios');

    const request = scheduler.requestPermission();
    device.answerPermissionPrompt(AUTHORIZATION_STATUS[answer]);

    expect(await request).toBe(expected);
  });

  test('resolves concurrent calls from one prompt', async () => {
    const { device, scheduler } = loadAdapter('android');

    const requests = [scheduler.requestPermission(), scheduler.requestPermission()];
    device.answerPermissionPrompt(AUTHORIZATION_STATUS.authorized);

    expect(await Promise.all(requests)).toEqual([true, true]);
  });

  test('does not cache a denial', async () => {
    const { device, scheduler } = loadAdapter('android');
    const firstRequest = scheduler.requestPermission();
    device.answerPermissionPrompt(AUTHORIZATION_STATUS.denied);
    await firstRequest;

    const secondRequest = scheduler.requestPermission();
    device.answerPermissionPrompt(AUTHORIZATION_STATUS.authorized);

    expect(await secondRequest).toBe(true);
  });

  test('resolves to false when the Android channel is blocked', async () => {
    const { device, scheduler } = loadAdapter('android');
    device.channelBlocked = true;

    const request = scheduler.requestPermission();
    device.answerPermissionPrompt(AUTHORIZATION_STATUS.authorized);

    expect(await request).toBe(false);
  });
});

describe('getStatus', () => {
  test.each([
    ['notDetermined', 'not_requested'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ] as const)('maps the iOS status %s to %s', async (nativeStatus, permission) => {
    const { device, statusSource } = loadAdapter('ios');
    device.authorizationStatus = AUTHORIZATION_STATUS[nativeStatus];

    expect(await statusSource.getStatus()).toEqual({ permission, exactAlarmsAllowed: true });
  });

  test('reports that Android withholds exact alarms', async () => {
    const { device, statusSource } = loadAdapter('android');
    device.exactAlarmsAllowed = false;

    expect(await statusSource.getStatus()).toMatchObject({ exactAlarmsAllowed: false });
  });
});
