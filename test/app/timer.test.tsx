import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getTimeAfter } from '../fakes/fake-clock';
import { launchOnRunningTimer } from '../support/app-cases';
import { advanceClock, pressButton, pressControl } from '../support/app-driver';

test('keeps the remaining time while paused', async () => {
  const services = await launchOnRunningTimer();
  await advanceClock(services, 20);

  await pressButton('Pause');
  await advanceClock(services, 100);

  expect(screen.getByText('4:40')).toBeVisible();
});

test('returns to the full duration on Reset', async () => {
  const services = await launchOnRunningTimer();
  await advanceClock(services, 20);

  await pressButton('Reset');

  expect(screen.getByText('5:00')).toBeVisible();
});

test('stays on the step when the time is up', async () => {
  const services = await launchOnRunningTimer();

  await advanceClock(services, 300);

  expect(screen.getByRole('timer')).toHaveTextContent(/Time’s up/);
});

test('asks before a step back discards the running timer', async () => {
  await launchOnRunningTimer();

  await pressButton('Back a step');

  expect(screen.getByText('Reset the timer?')).toBeVisible();
});

test('announces the end of the timer once', async () => {
  const services = await launchOnRunningTimer();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await advanceClock(services, 300);

  expect(announce.mock.calls).toEqual([['Time is up. You can go on.']]);
});

test('announces nothing on a tick', async () => {
  const services = await launchOnRunningTimer();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await advanceClock(services, 1);

  expect(announce).not.toHaveBeenCalled();
});

test('writes nothing on a tick', async () => {
  const services = await launchOnRunningTimer();
  const enqueue = jest.spyOn(services.writeQueue, 'enqueue');

  await advanceClock(services, 1);

  expect(enqueue).not.toHaveBeenCalled();
});

test('re-renders only the countdown on a tick', async () => {
  const services = await launchOnRunningTimer();
  // A re-rendered element has a new props object.
  const listTextProps = () => screen.getAllByText(/./).map(text => text.props);
  const initialProps = listTextProps();

  await advanceClock(services, 1);

  const changedProps = listTextProps().filter(props => !initialProps.includes(props));
  expect(changedProps.map(props => props.children)).toEqual(['4:59', 'of 5:00']);
});

test.each(['Home', 'History'])('counts down on the row of the case in %s', async tabName => {
  const services = await launchOnRunningTimer();
  await pressButton('Back');
  await pressButton(tabName);

  await advanceClock(services, 62);

  expect(screen.getByText('3:58')).toBeVisible();
});

describe('the reminder', () => {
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
});
