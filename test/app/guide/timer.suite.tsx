import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { formatTime } from '@/helpers/date.helper';
import { getTimeAfter } from '../../fakes/fake-clock';
import { launchOnStep } from '../../support/advice-driver';
import {
  launchOnCase,
  launchOnGuide,
  launchOnRunningTimer,
  START_TIMER_PATTERN,
} from '../../support/app-cases';
import {
  advanceClock,
  advanceUntilButton,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  queryControls,
  setAppState,
} from '../../support/app-driver';
import { launchOnBleachTest, openSuppliesSheet } from '../../support/guide-driver';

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

  expect(getControl('button', 'Start 5 min timer')).toBeVisible();
});

test('stays on the step when the timer ends', async () => {
  const services = await launchOnRunningTimer();

  await advanceClock(services, 300);

  expect(screen.getByRole('timer')).toHaveTextContent(/Time’s up/);
});

test('names no next step when the timer of a spot test ends', async () => {
  const services = await launchOnStep({ kind: 'spot_test', cleaningAgent: 'vinegar' });
  await pressButton(START_TIMER_PATTERN);

  await advanceClock(services, 3600);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Time’s up');
});

test('names the next step when the timer ends', async () => {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'laundry_detergent' });
  await pressButton(START_TIMER_PATTERN);

  await advanceClock(services, 3600);

  expect(screen.getByRole('timer')).toHaveTextContent(/Next: rinse/);
});

test('shows when a running timer will end', async () => {
  await launchOnRunningTimer();

  expect(screen.getByText(`until ${formatTime(getTimeAfter(300), 'en', 'h12')}`)).toBeVisible();
});

describe.each([
  ['Back a step', 'Next step'],
  ['Passed', 'Back a step'],
])('leaving the step by "%s" and returning', (leaveLabel, returnLabel) => {
  test('keeps a running timer', async () => {
    const services = await launchOnRunningTimer();

    await pressButton(leaveLabel);
    await advanceClock(services, 20);
    await pressButton(returnLabel);

    expect(screen.getByRole('timer')).toHaveTextContent(/^4:40until/);
  });

  test('keeps a paused timer', async () => {
    await advanceClock(await launchOnRunningTimer(), 20);
    await pressButton('Pause');

    await pressButton(leaveLabel);
    await pressButton(returnLabel);

    expect(screen.getByRole('timer')).toHaveTextContent('4:40Paused');
  });
});

describe('a one-hour soak of white cotton', () => {
  async function returnAfterHours(hours: number) {
    const services = await launchOnBleachTest({ color: 'white' });
    await pressButton('Passed');
    await pressButton('Start 1 h timer');
    screen.unmount();
    services.fakes.clock.advanceSeconds(hours * 3600);
    await launchOnCase(services);
  }

  test('runs again when it is extended', async () => {
    await returnAfterHours(1);

    await pressButton('Soak 1 h more');

    expect(screen.getByRole('timer')).toHaveTextContent(/^1:00:00/);
  });

  test('asks for a rinse after nine hours', async () => {
    await returnAfterHours(9);

    expect(screen.getByText('Time was up 8 h ago: rinse it now')).toBeVisible();
  });

  test('hides its dose after its maximum', async () => {
    await returnAfterHours(9);

    expect(screen.queryByText('1 gal')).toBeNull();
  });

  test('leads to the rinse after its maximum', async () => {
    await returnAfterHours(9);

    await pressButton('Go to the rinse');

    expect(screen.getByRole('heading', { name: /^Rinse/ })).toBeVisible();
  });

  test('offers no more time after its maximum', async () => {
    await returnAfterHours(9);

    expect(queryControls('button', /^(Soak .+ more|Reset)$/)).toEqual([]);
  });
});

test('announces the end of the timer once', async () => {
  const services = await launchOnRunningTimer();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await advanceClock(services, 300);

  expect(announce.mock.calls).toEqual([['Time’s up']]);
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
  expect(changedProps.map(props => props.children)).toEqual(['4:59']);
});

test('does not tick while another page covers the guide', async () => {
  const services = await launchOnRunningTimer();
  await openSuppliesSheet();
  await pressButton(/^Clear dish soap/);

  await advanceClock(services, 1);

  expect(screen.getByText('5:00', { includeHiddenElements: true })).toBeOnTheScreen();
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
});

test('says that a soak continues while its timer is paused', async () => {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
  await pressButton(START_TIMER_PATTERN);
  await advanceClock(services, 20);

  await pressButton('Pause');

  expect(screen.getByText(/^The item keeps soaking/)).toBeVisible();
});

describe('an overdue soak that the user went back from', () => {
  async function leaveSoak() {
    const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
    await pressButton(START_TIMER_PATTERN);
    await pressButton('Back a step');
    screen.unmount();
    services.fakes.clock.advanceSeconds(9 * 3600);
    return services;
  }

  test('is shown on Home', async () => {
    await launchApp(await leaveSoak());

    expect(screen.getByText(/ago: rinse it now/)).toBeVisible();
  });

  test('precedes the resume check', async () => {
    await launchOnCase(await leaveSoak());

    expect(screen.getByText(/ago: rinse it now/)).toBeVisible();
  });

  test('cannot be replaced by the timer of the earlier step', async () => {
    await launchOnCase(await leaveSoak());

    expect(queryControls('button', START_TIMER_PATTERN)).toEqual([]);
  });
});
