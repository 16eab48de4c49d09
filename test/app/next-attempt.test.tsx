import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findSubmittedCase, launchOnCase, launchOnGuide } from '../support/app-cases';
import { finishGuide, pressButton } from '../support/app-driver';
import { CASE_ID } from '../support/case-builders';

async function startNextAttempt() {
  await pressButton('Try another round');
  await pressButton('Show first action');
  await pressButton('Start full guide');
}

test.each([
  ['links to the previous case', { previousCaseId: CASE_ID }],
  ['is stored as an old stain', { fresh: false }],
  ['keeps the heat answer', { heatExposed: true }],
])('the next attempt %s', async (_behaviour, expectedFields) => {
  const services = await launchOnGuide({ heatExposed: true });
  await finishGuide('Improved');

  await pressButton('Try another round');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject(expectedFields);
});

test.each([
  ['Not yet', 'bleach'],
  ['Yes, fully washed', 'soap'],
])('after bleach, the wash answer "%s" gives treatedWith=%s', async (washAnswer, treatedWith) => {
  const services = await launchOnGuide({ treatedWith: 'bleach' });
  await finishGuide('Unchanged');

  await pressButton('Try another round');
  await pressButton(washAnswer);
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ treatedWith });
});

test('advises a professional after two attempts without change', async () => {
  await launchOnGuide();
  await finishGuide('Unchanged');
  await startNextAttempt();

  await finishGuide('Unchanged');

  expect(screen.getByText('Time for a professional')).toBeVisible();
});

test('announces no other result while the earlier attempts load', async () => {
  await launchOnGuide();
  await finishGuide('Unchanged');
  await startNextAttempt();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await finishGuide('Unchanged');

  expect(announce).not.toHaveBeenCalledWith('This one is stubborn');
});

test('lists the bleach of an earlier attempt in the summary', async () => {
  await launchOnGuide({ treatedWith: 'bleach' });
  await finishGuide('Unchanged');
  await pressButton('Try another round');
  await pressButton('Yes, fully washed');
  await pressButton('Show first action');
  await pressButton('Start full guide');

  await finishGuide('Worse');

  expect(screen.getByText(/^Chlorine bleach, /)).toBeVisible();
});

test('offers no further attempt from a case that already has a later one', async () => {
  const services = await launchOnGuide();
  await finishGuide('Improved');
  await pressButton('Try another round');
  await pressButton('Show first action');

  screen.unmount();
  await launchOnCase(services);

  expect(screen.queryByRole('button', { name: 'Try another round' })).toBeNull();
});
