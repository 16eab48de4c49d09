import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { formatTime } from '@/helpers/date.helper';
import { getTimeAfter } from '../../fakes/fake-clock';
import { launchOnStep } from '../../support/advice-driver';
import { launchOnRunningTimer, START_TIMER_PATTERN } from '../../support/app-cases';
import { advanceClock, getControl, pressButton } from '../../support/app-driver';
import { openSuppliesSheet } from '../../support/guide-driver';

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
