import { screen } from '@testing-library/react-native';
import { en } from '@/i18n/locales/en';
import { ru } from '@/i18n/locales/ru';
import { relaunchOnCaseDetail } from '../../support/advice-driver';
import {
  createServicesWithCase,
  createServicesWithGuide,
  failProgressWrites,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
  launchOnGuide,
} from '../../support/app-cases';
import { launchApp, pressButton } from '../../support/app-driver';

const QUESTION = 'Chemical on skin, in eyes, swallowed or inhaled?';
const NOTICE_PATTERN = /Call your local emergency or poison-control service/;

async function confirmExposure() {
  await pressButton(QUESTION);
  await pressButton('Yes, someone was exposed');
}

test('shows the notice as soon as the question is pressed', async () => {
  await launchApp();
  await pressButton('New stain');

  await pressButton(QUESTION);

  expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
});

test('stores an empty Triage form as stopped when an exposure is confirmed', async () => {
  const services = await launchApp();
  await pressButton('New stain');

  await confirmExposure();

  expect(await findSubmittedCase(services)).toMatchObject({ stopReason: 'human_exposure' });
});

test.each([
  ['First action', () => createServicesWithCase()],
  ['Guide', () => createServicesWithGuide()],
])('stops the case when an exposure is confirmed on %s', async (_pageName, createServices) => {
  const services = await launchOnCase(await createServices());

  await confirmExposure();

  expect(await findStoredCase(services)).toMatchObject({ stopReason: 'human_exposure' });
});

test('keeps the case open when nobody was exposed', async () => {
  const services = await launchOnGuide();

  await pressButton(QUESTION);
  await pressButton('No, everyone is fine');

  expect(await findStoredCase(services)).toMatchObject({ state: 'in_progress' });
});

test('shows the exposure advice even when the stop cannot be saved', async () => {
  const services = await launchOnGuide();
  failProgressWrites(services);

  await confirmExposure();

  expect(screen.getByText('Help the person first')).toBeVisible();
});

test('shows the notice without a press on the Stop page of a named hazard', async () => {
  await launchOnCase(await createServicesWithCase({ stainId: 'petrol' }));

  expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
});

test('the notice says how to get the chemical off the person', async () => {
  await launchOnCase(await createServicesWithCase());

  await confirmExposure();

  expect(screen.getByText(/soaked clothes/)).toBeVisible();
  expect(screen.getByText(/running water, and keep rinsing/)).toBeVisible();
  expect(screen.getByText(/fresh air/)).toBeVisible();
  expect(screen.getByText(/Keep it at hand/)).toBeVisible();
});

test('the notice has no number or link in either language', () => {
  expect(JSON.stringify([en.exposure, ru.exposure])).not.toMatch(/\d|http|www/);
});

describe('an exposure that is confirmed on the Mold stop', () => {
  async function confirmOnMoldStop() {
    const services = await launchOnCase(await createServicesWithCase({ stainId: 'general_mold' }));
    await confirmExposure();
    return services;
  }

  test('is shown when the case is reopened', async () => {
    const services = await confirmOnMoldStop();

    screen.unmount();
    await launchOnCase(services);

    expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
  });

  test('is shown on Case detail', async () => {
    const services = await confirmOnMoldStop();

    await relaunchOnCaseDetail(services, /Stopped/);

    expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
  });
});
