import { screen } from '@testing-library/react-native';
import { getTimeAfter } from '../../fakes/fake-clock';
import { launchOnGuide, launchOnRunningTimer, START_TIMER_PATTERN } from '../../support/app-cases';
import {
  advanceUntilButton,
  getControl,
  pressButton,
  pressControl,
  setAppState,
} from '../../support/app-driver';

test('requests no permission until it is turned on', async () => {
  const { fakes } = await launchOnRunningTimer();

  expect(fakes.notifications.getPermissionRequestCount()).toBe(0);
});

test('is scheduled for the end of the timer', async () => {
  const { fakes } = await launchOnRunningTimer();

  await pressControl('switch', 'Remind me');

  expect(fakes.notifications.getScheduledReminders()).toMatchObject([
    { fireAt: getTimeAfter(300) },
  ]);
});

test('is cancelled when the step is left', async () => {
  const { fakes } = await launchOnRunningTimer();
  await pressControl('switch', 'Remind me');

  await pressButton('Passed');

  expect(fakes.notifications.getScheduledReminders()).toEqual([]);
});

test('is still on at the next timed step', async () => {
  await launchOnGuide({ material: 'unknown' });
  await advanceUntilButton(START_TIMER_PATTERN);
  await pressControl('switch', 'Remind me');

  await pressButton('Passed');
  await advanceUntilButton(START_TIMER_PATTERN);

  expect(getControl('switch', 'Remind me')).toBeChecked();
});

test('shows a note when the permission is revoked', async () => {
  const { notificationStatus } = await launchOnRunningTimer();
  await pressControl('switch', 'Remind me');
  jest
    .spyOn(notificationStatus, 'getStatus')
    .mockResolvedValue({ permission: 'denied', exactAlarmsAllowed: true });

  await setAppState('active');

  expect(screen.getByText(/^Notifications are off/)).toBeVisible();
});

test('hides the note about a denied permission on Close', async () => {
  const { fakes } = await launchOnRunningTimer();
  fakes.notifications.setGrantsPermission(false);
  await pressControl('switch', 'Remind me');

  await pressButton('Close');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('shows a delay notice when exact alarms are not allowed', async () => {
  const { notificationStatus } = await launchOnRunningTimer();
  jest
    .spyOn(notificationStatus, 'getStatus')
    .mockResolvedValue({ permission: 'granted', exactAlarmsAllowed: false });

  await pressControl('switch', 'Remind me');

  expect(screen.getByText(/may deliver reminders late/)).toBeVisible();
});

test('shows an error when it cannot be scheduled', async () => {
  const { scheduler } = await launchOnRunningTimer();
  jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('Alarm limit reached'));

  await pressControl('switch', 'Remind me');

  expect(screen.getByText(/^The reminder could not be set/)).toBeVisible();
});
