import { screen } from '@testing-library/react-native';
import { launchOnStep } from '../../support/advice-driver';
import { launchOnCase, START_TIMER_PATTERN } from '../../support/app-cases';
import { advanceClock, launchApp, pressButton, queryControls } from '../../support/app-driver';
import { launchOnBleachTest } from '../../support/guide-driver';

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
