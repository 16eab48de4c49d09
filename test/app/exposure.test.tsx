import { screen } from '@testing-library/react-native';
import {
  createServicesWithCase,
  createServicesWithGuide,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
  launchOnGuide,
} from '../support/app-cases';
import { launchApp, pressButton } from '../support/app-driver';

const QUESTION = 'Chemical on skin, in eyes, swallowed or inhaled?';
const NOTICE_PATTERN = /Contact your local emergency or poison-control service/;

test('shows the notice as soon as the question is pressed', async () => {
  await launchApp();
  await pressButton('New stain');

  await pressButton(QUESTION);

  expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
});

test('stores an empty Triage form as stopped when an exposure is confirmed', async () => {
  const services = await launchApp();
  await pressButton('New stain');

  await pressButton(QUESTION);
  await pressButton('Yes, someone was exposed');

  expect(await findSubmittedCase(services)).toMatchObject({ stopReason: 'human_exposure' });
});

test.each([
  ['First action', () => createServicesWithCase()],
  ['Guide', () => createServicesWithGuide()],
])('stops the case when an exposure is confirmed on %s', async (_pageName, createServices) => {
  const services = await launchOnCase(await createServices());

  await pressButton(QUESTION);
  await pressButton('Yes, someone was exposed');

  expect(await findStoredCase(services)).toMatchObject({ stopReason: 'human_exposure' });
});

test('keeps the case open when nobody was exposed', async () => {
  const services = await launchOnGuide();

  await pressButton(QUESTION);
  await pressButton('No, everyone is fine');

  expect(await findStoredCase(services)).toMatchObject({ state: 'in_progress' });
});

test('puts the person first even when the stop cannot be saved', async () => {
  const { repositories } = await launchOnGuide();
  jest.spyOn(repositories.cases, 'updateProgress').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton(QUESTION);
  await pressButton('Yes, someone was exposed');

  expect(screen.getByText('Help the person first')).toBeVisible();
});

test('keeps a confirmed exposure when Triage is submitted again after a failed write', async () => {
  const services = await launchApp();
  jest
    .spyOn(services.repositories.cases, 'insertCase')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('New stain');
  await pressButton(QUESTION);
  await pressButton('Yes, someone was exposed');
  await pressButton('Close');

  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ stopReason: 'human_exposure' });
});

test('shows the notice unasked on the Stop page of a named hazard', async () => {
  await launchOnCase(await createServicesWithCase({ stainId: 'petrol' }));

  expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
});
