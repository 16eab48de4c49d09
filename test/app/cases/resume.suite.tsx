import { act, screen } from '@testing-library/react-native';
import { en } from '@/i18n/locales/en';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getBundledContent } from '../../../dev/bundled-content';
import {
  createServicesWithCase,
  createServicesWithGuide,
  findStoredCase,
  launchOnCase,
  launchOnGuide,
} from '../../support/app-cases';
import {
  getControl,
  launchApp,
  pressButton,
  setAppState,
  waitUntilIdle,
} from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';
import { createTestServices } from '../../support/test-services';

const SECONDS_PER_HOUR = 3600;

test('starts the guide of a paused case on "Resume guide"', async () => {
  const services = await createServicesWithCase();
  await pauseCase(services, CASE_ID);
  await launchApp(services);
  await pressButton(/Paused/);

  await pressButton('Resume guide');

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Get ready');
});

describe('a fresh case after an idle hour', () => {
  async function returnAfterIdleHour() {
    const services = await launchOnGuide();
    await pressButton('Next step');
    services.fakes.clock.advanceSeconds(SECONDS_PER_HOUR);
    await setAppState('active');
    return services;
  }

  test('continues on the same step', async () => {
    await returnAfterIdleHour();

    await pressButton('Continue');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(/^Step 2 of/);
  });

  test('offers the exposure notice', async () => {
    await returnAfterIdleHour();

    expect(getControl('button', en.exposure.question)).toBeVisible();
  });

  test('pre-fills Triage as old on "Answer again"', async () => {
    await returnAfterIdleHour();

    await pressButton('Answer again');

    expect(getControl('radio', 'Old')).toBeSelected();
  });

  test('stays open when the new answers cannot be stored', async () => {
    const services = await returnAfterIdleHour();
    jest.spyOn(services.repositories.cases, 'insertCase').mockResolvedValue('limit_reached');

    await pressButton('Answer again');
    await pressButton('Show first action');

    expect(await findStoredCase(services)).toMatchObject({ state: 'in_progress' });
  });

  test('is closed when the new answers are submitted', async () => {
    const services = await returnAfterIdleHour();

    await pressButton('Answer again');
    await pressButton('Show first action');

    expect(await findStoredCase(services)).toMatchObject({ state: 'stopped' });
  });
});

describe('a guide that an app update changed', () => {
  async function launchAfterUpdate(answers?: Partial<TriageDraft>) {
    const services = await createServicesWithGuide(answers);
    const content = getBundledContent();
    const sharedSteps = { ...content.sharedSteps, version: content.sharedSteps.version + 1 };
    services.loadContent = () => ({ status: 'valid', content: { ...content, sharedSteps } });
    await launchOnCase(services);
  }

  test('asks for a rinse', async () => {
    await launchAfterUpdate();

    expect(screen.getByText(/^Rinse out any liquid product/)).toBeVisible();
  });

  test('asks for a damp cloth on a sofa', async () => {
    await launchAfterUpdate({ item: 'upholstery' });

    expect(screen.getByText(/^Use a damp cloth to sponge off any liquid product/)).toBeVisible();
  });

  test('restarts on the supplies and the plan', async () => {
    await launchAfterUpdate();

    await pressButton('Start the updated guide');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Get ready');
  });
});

describe('a tap on a reminder', () => {
  test('opens the guide while the app is running', async () => {
    const { fakes } = await launchApp(await createServicesWithGuide());

    act(() => fakes.notifications.tapReminder(CASE_ID));
    await waitUntilIdle();

    expect(getControl('button', 'Start step 1')).toBeVisible();
  });

  test('opens Stop for a stopped case', async () => {
    const services = await createServicesWithGuide();
    await stopCase(services, { caseId: CASE_ID, reason: 'user_stop' });

    await launchOnCase(services);

    expect(screen.getByText('Stopping was the safe choice')).toBeVisible();
  });

  test('says that a deleted case no longer exists', async () => {
    await launchOnCase(createTestServices());

    expect(screen.getByText('This case no longer exists')).toBeVisible();
  });
});

test('resumes a safe alternative after an idle hour without new answers', async () => {
  const services = await launchOnGuide({ material: 'unknown' });
  await pressButton('Next step');
  await pressButton('Failed');

  services.fakes.clock.advanceSeconds(SECONDS_PER_HOUR);
  await setAppState('active');

  expect(screen.getByText(/failed the spot test$/)).toBeVisible();
});
