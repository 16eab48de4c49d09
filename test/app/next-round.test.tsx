import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findSubmittedCase, launchOnGuide } from '../support/app-cases';
import { finishGuide, pressButton } from '../support/app-driver';
import { CASE_ID } from '../support/case-builders';

const IGNITION_PATTERN = /residue can ignite in a dryer/;

test('celebrates a removed stain', async () => {
  await launchOnGuide();

  await finishGuide('Removed');

  expect(screen.getByText('It’s gone. Nicely done!')).toBeVisible();
});

test('warns of dryer ignition after an oil stain is removed', async () => {
  await launchOnGuide({ stainId: 'cooking_oil' });

  await finishGuide('Removed');

  expect(screen.getByText(IGNITION_PATTERN)).toBeVisible();
});

test('says to keep an improved stain away from heat', async () => {
  await launchOnGuide();

  await finishGuide('Improved');

  expect(screen.getByText(/^Keep it away from heat/)).toBeVisible();
});

test('shows the summary for the cleaner when the stain is worse', async () => {
  await launchOnGuide();

  await finishGuide('Worse');

  expect(screen.getByText('What to tell the cleaner')).toBeVisible();
});

test('stores another round as a linked, old case with the same heat answer', async () => {
  const services = await launchOnGuide({ heatExposed: true });
  await finishGuide('Improved');

  await pressButton('Try another round');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({
    previousCaseId: CASE_ID,
    fresh: false,
    heatExposed: true,
  });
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

test('advises a professional after two rounds without change', async () => {
  await launchOnGuide();
  await finishGuide('Unchanged');
  await pressButton('Try another round');
  await pressButton('Show first action');
  await pressButton('Start full guide');

  await finishGuide('Unchanged');

  expect(screen.getByText('Time for a professional')).toBeVisible();
});

test('announces no other result while the earlier rounds load', async () => {
  await launchOnGuide();
  await finishGuide('Unchanged');
  await pressButton('Try another round');
  await pressButton('Show first action');
  await pressButton('Start full guide');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await finishGuide('Unchanged');

  expect(announce).not.toHaveBeenCalledWith('This one is stubborn');
});

test('tells the cleaner about the bleach of an earlier round', async () => {
  await launchOnGuide({ treatedWith: 'bleach' });
  await finishGuide('Unchanged');
  await pressButton('Try another round');
  await pressButton('Yes, fully washed');
  await pressButton('Show first action');
  await pressButton('Start full guide');

  await finishGuide('Worse');

  expect(screen.getByText(/^Chlorine bleach, /)).toBeVisible();
});
