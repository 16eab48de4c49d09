import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import {
  findStoredCase,
  findSubmittedCase,
  launchOnGuide,
  START_TIMER_PATTERN,
} from '../../support/app-cases';
import {
  advanceUntilButton,
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

let touchTimestamp = 0;

/** Taps control at pageY, delayMs after the previous tap. */
function tapControl(control: ReactTestInstance, { delayMs = 1000, pageY = 700 } = {}) {
  touchTimestamp += delayMs;
  fireEvent.press(control, { nativeEvent: { pageX: 200, pageY, timestamp: touchTimestamp } });
}

/** Taps firstName, then the button that has replaced it at the same position. */
async function performDoubleTap(firstName: string | RegExp, secondName: string) {
  tapControl(getControl('button', firstName));
  await waitUntilIdle();
  tapControl(getControl('button', secondName), { delayMs: 150 });
  await waitUntilIdle();
}

/** Sends two presses without a position, as a keyboard does, before the next render. */
async function activateTwice(name: string) {
  fireEvent.press(getControl('button', name));
  await pressButton(name);
}

test('two activations before a render create one case', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');

  await activateTwice('Show first action');

  expect(await services.repositories.cases.countCases()).toBe(1);
});

test('two activations before a render advance one step', async () => {
  const services = await launchOnGuide();

  await activateTwice('Next step');

  expect(await findStoredCase(services)).toMatchObject({ currentStepIndex: 1 });
});

test('accepts an immediate tap at another position', async () => {
  await launchOnGuide();
  await pressButton('More options');

  tapControl(getControl('button', 'Add to favourites'), { pageY: 400 });
  tapControl(getControl('button', 'Stop this guide'), { pageY: 500, delayMs: 50 });
  await waitUntilIdle();

  expect(screen.getByText('Keep going')).toBeVisible();
});

test('advances one step', async () => {
  const services = await launchOnGuide();

  await performDoubleTap('Next step', 'Next step');

  expect(await findStoredCase(services)).toMatchObject({ currentStepIndex: 1 });
});

test('does not pass the spot test behind a closing sheet', async () => {
  const services = await launchOnGuide({ material: 'unknown' });
  await advanceUntilButton('Passed');
  await pressButton('More options');
  await pressButton('Stop this guide');

  await performDoubleTap('Keep going', 'Passed');

  expect(await findStoredCase(services)).toMatchObject({ spotTest: 'none' });
});

test('does not submit the Triage page behind a closing page', async () => {
  const services = await launchApp();
  await fillTriage('Drink', 'Cotton');
  await pressButton(/Change the item or fabric/);
  await pressButton('Read label');
  await pressControl('checkbox', 'Linen');

  await performDoubleTap('Use these answers', 'Show first action');

  expect(await findSubmittedCase(services)).toBeNull();
});

test('does not pause the timer that it starts', async () => {
  const services = await launchOnGuide();
  await advanceUntilButton(START_TIMER_PATTERN);

  await performDoubleTap(START_TIMER_PATTERN, 'Pause');

  expect(await services.repositories.timers.findTimer(CASE_ID)).toMatchObject({ running: true });
});

test('does not remove the favourite that it adds', async () => {
  const services = await launchOnGuide();
  await pressButton('More options');

  await performDoubleTap('Add to favourites', 'Remove from favourites');

  expect(await services.repositories.favourites.listFavourites()).toHaveLength(1);
});

test('does not turn off the switch that it turns on', async () => {
  await launchApp();
  await pressButton('New stain');

  tapControl(getControl('switch', 'Dry-clean only'));
  tapControl(getControl('switch', 'Dry-clean only'), { delayMs: 150 });

  expect(getControl('switch', 'Dry-clean only')).toBeChecked();
});

test('does not select the item that replaces a search result', async () => {
  await launchApp();
  await pressButton('New stain');
  await typeText('Search stains', 'mercury');

  await performDoubleTap(/^Mercury/, 'Mattress');

  expect(getControl('radio', 'Mattress')).not.toBeSelected();
});
