import { screen } from '@testing-library/react-native';
import { launchOnStep } from '../../support/advice-driver';
import { START_TIMER_PATTERN } from '../../support/app-cases';
import { advanceClock, launchApp, pressButton } from '../../support/app-driver';
import { buildCase } from '../../support/case-builders';
import type { TestServices } from '../../support/test-services';

const HOUR_SECONDS = 3600;

/** Starts a soak of 30 minutes whose maximum is 1 hour. */
async function startSoak(): Promise<TestServices> {
  const services = await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
  await pressButton(START_TIMER_PATTERN);
  return services;
}

function listTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

test('becomes overdue on its step while paused', async () => {
  const services = await startSoak();
  await pressButton('Pause');

  await advanceClock(services, 9 * HOUR_SECONDS);

  expect(screen.getByText(/8.h ago: rinse it now/)).toBeVisible();
});

test.each(['Pause', 'Next step', 'Skip this product'])(
  'is overdue on Home after "%s"',
  async label => {
    const services = await startSoak();
    await pressButton(label);
    screen.unmount();
    services.fakes.clock.advanceSeconds(9 * HOUR_SECONDS);

    await launchApp(services);

    expect(screen.getByText(/ago: rinse it now/)).toBeVisible();
  }
);

test('is not overdue on Home after its rinse', async () => {
  const services = await startSoak();
  await pressButton('Next step');
  await pressButton('Next step');
  screen.unmount();
  services.fakes.clock.advanceSeconds(9 * HOUR_SECONDS);

  await launchApp(services);

  expect(screen.queryByText(/rinse it now/)).toBeNull();
});

test('precedes a newer case on Home', async () => {
  const services = await startSoak();
  screen.unmount();
  const createdAt = services.clock.getNow().toISOString();
  await services.repositories.cases.insertCase(buildCase({ id: 'newer', createdAt }));

  await launchApp(services);

  expect(listTexts(/^\d+:\d\d$|Not started/)).toEqual(['30:00', 'Not started']);
});

test('replaces its instructions with the choice at its first check', async () => {
  const services = await startSoak();

  await advanceClock(services, HOUR_SECONDS / 2);

  expect(screen.getByText(/Soak it longer/)).toBeVisible();
  expect(screen.queryByText(/dissolve/i)).toBeNull();
});

test('keeps the order of its stop and skip buttons when it starts', async () => {
  await launchOnStep({ kind: 'apply', cleaningAgent: 'oxygen_bleach' });
  const idleLabels = listTexts(/^Stop if|^Skip this/);

  await pressButton(START_TIMER_PATTERN);

  expect(listTexts(/^Stop if|^Skip this/)).toEqual(idleLabels);
});
