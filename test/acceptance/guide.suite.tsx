import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
  createServicesWithGuide,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
  launchOnGuide,
  launchOnRunningTimer,
} from '../support/app-cases';
import {
  advanceClock,
  advanceUntilButton,
  fillTriage,
  finishGuide,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../support/app-driver';

describe('check 5: heat-exposed guide filtering', () => {
  async function startHeatExposedGuide() {
    const services = await launchApp();
    await fillTriage('Grease', 'Polyester');
    await pressControl('switch', 'Dryer, iron or hot water used');
    await pressButton('Show first action');
    await pressButton('Start full guide');
    return services;
  }

  test('shows the heat warning', async () => {
    await startHeatExposedGuide();

    expect(screen.getByText('Do not dry with heat until the stain is gone.')).toBeVisible();
  });

  test('has no step with usesHeat', async () => {
    const stainCase = await findSubmittedCase(await startHeatExposedGuide());

    expect(stainCase!.guide!.steps.filter(step => step.usesHeat)).toEqual([]);
  });

  test('differs from the guide without heat exposure, which has a step with usesHeat', async () => {
    const services = await createServicesWithGuide({
      stainId: 'general_grease',
      material: 'polyester',
    });

    const stainCase = await findStoredCase(services);

    expect(stainCase!.guide!.steps.some(step => step.usesHeat)).toBe(true);
  });

  test('has no step that mentions hot water or a dryer', async () => {
    const stainCase = await findSubmittedCase(await startHeatExposedGuide());

    expect(JSON.stringify(stainCase!.guide!.steps)).not.toMatch(/\b(hot|dryer|tumble)\b/i);
  });
});

describe('check 6: failed spot test', () => {
  async function failSpotTest() {
    await advanceUntilButton('Failed');
    await pressButton('Failed');
  }

  test('opens the safe alternative', async () => {
    await launchOnGuide({ material: 'silk' });

    await failSpotTest();

    expect(screen.getByText(/Only water is used from here/)).toBeVisible();
  });

  test('shows Stop when the guide has no alternative', async () => {
    const services = await launchOnGuide({ material: 'silk' });
    await failSpotTest();

    await failSpotTest();

    expect(screen.getByText('The fabric failed the spot test')).toBeVisible();
    expect(await findStoredCase(services)).toMatchObject({ stopReason: 'spot_test_failed' });
  });
});

test('check 7: a 300 s timer has 240 s left after the app was closed for 60 s', async () => {
  const services = await launchOnRunningTimer();

  screen.unmount();
  services.fakes.clock.advanceSeconds(60);
  await launchOnCase(services);

  expect(screen.getByRole('timer')).toHaveTextContent(/^4:00/);
});

describe('check 8: reminder with permission denied', () => {
  async function turnOnDeniedReminder() {
    const services = await launchOnRunningTimer();
    services.fakes.notifications.setGrantsPermission(false);
    await pressControl('switch', 'Remind me');
    return services;
  }

  test('leaves the switch off', async () => {
    await turnOnDeniedReminder();

    expect(getControl('switch', 'Remind me')).not.toBeChecked();
  });

  test('shows a note', async () => {
    await turnOnDeniedReminder();

    expect(screen.getByText(/Notifications are off for Unblot/)).toBeVisible();
  });

  test('keeps counting down', async () => {
    const services = await turnOnDeniedReminder();

    await advanceClock(services, 10);

    expect(screen.getByText('4:50')).toBeVisible();
  });
});

describe('check 9: offline use', () => {
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => onlineManager.setOnline(true));

  test('searches for coffee and completes its guide', async () => {
    const services = await launchApp();

    await typeText('Search stains', 'coffee');
    await pressButton(/Espresso/);
    await pressButton('Start case from this');
    await pressControl('radio', 'Cotton');
    await pressButton('Show first action');
    await pressButton('Start full guide');
    await finishGuide('Removed');

    expect(await findSubmittedCase(services)).toMatchObject({
      stainId: 'coffee',
      state: 'completed',
      outcome: 'removed',
    });
    expect(services.fakes.logger.entries).toEqual([]);
  });
});
