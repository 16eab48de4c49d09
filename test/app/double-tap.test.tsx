import { fireEvent } from '@testing-library/react-native';
import { findStoredCase, findSubmittedCase, launchOnGuide } from '../support/app-cases';
import {
  advanceTimers,
  advanceUntilButton,
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../support/app-driver';
import { CASE_ID } from '../support/case-builders';

/** Presses firstName, then the button that is under the finger delayMs later. */
async function performDoubleTap(firstName: string, secondName: string, delayMs = 150) {
  fireEvent.press(getControl('button', firstName));
  if (delayMs > 0) {
    await advanceTimers(delayMs);
  }
  await pressButton(secondName);
}

test('creates one case', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await performDoubleTap('Show first action', 'Show first action', 0);

  expect(await services.repositories.cases.countCases()).toMatchObject({ totalCount: 1 });
});

test.each([0, 150])('advances one step when the taps are %i ms apart', async delayMs => {
  const services = await launchOnGuide();

  await performDoubleTap('Next step', 'Next step', delayMs);

  expect(await findStoredCase(services)).toMatchObject({ currentStepIndex: 1 });
});

test('does not pass the spot test behind a closing sheet', async () => {
  const services = await launchOnGuide({ material: 'unknown' });
  await advanceUntilButton('Passed');
  await pressButton('Stop this guide');

  await performDoubleTap('Keep going', 'Passed');

  expect(await findStoredCase(services)).toMatchObject({ spotTest: 'none' });
});

test('does not submit the Triage page behind a closing page', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');
  await pressButton('Help me read the care label');
  await pressControl('checkbox', 'Linen');

  await performDoubleTap('Use these answers', 'Show first action');

  expect(await findSubmittedCase(services)).toBeNull();
});

test('does not pause the timer that it starts', async () => {
  const services = await launchOnGuide();
  await advanceUntilButton('Start timer');

  await performDoubleTap('Start timer', 'Pause');

  expect(await services.repositories.timers.findTimer(CASE_ID)).toMatchObject({ running: true });
});

test('does not remove the favourite that it adds', async () => {
  const services = await launchOnGuide();

  await performDoubleTap('Add to favourites', 'Remove from favourites');

  expect(await services.repositories.favourites.listFavourites()).toHaveLength(1);
});

test('does not turn off the switch that it turns on', async () => {
  await launchApp();
  await pressButton('New stain');

  fireEvent.press(getControl('switch', 'Dry-clean only'));
  await pressControl('switch', 'Dry-clean only');

  expect(getControl('switch', 'Dry-clean only')).toBeChecked();
});

test('does not replace the hazard that it picks in search with a cause', async () => {
  await launchApp();
  await pressButton('New stain');
  await typeText('Search stains', 'mercury');

  fireEvent.press(getControl('button', /^Mercury/));
  await pressControl('radio', 'Drink');

  expect(getControl('radio', 'Mercury')).toBeChecked();
});
