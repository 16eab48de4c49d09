import { fireEvent, screen } from '@testing-library/react-native';
import { emulateAndroid, pressSystemBack } from '../../support/android-driver';
import { findSubmittedCase } from '../../support/app-cases';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  waitUntilIdle,
} from '../../support/app-driver';

async function openStainObservations() {
  const services = await launchApp();
  await pressButton('New stain');
  await pressButton(/I don’t know what it is/);
  return services;
}

async function enterYellowCollarObservations() {
  await pressButton('None of these');
  await pressControl('radio', 'Yellow');
  await pressButton('Not sure');
  await pressControl('radio', 'On the collar or underarms');
}

test.each([
  [/holes/, 'unknown_chemical'],
  [/fumes/, 'unknown_chemical'],
  [/burned or stung/, 'human_exposure'],
])('stops on the sign %s with the reason %s', async (signName, stopReason) => {
  const services = await openStainObservations();

  await pressButton(signName);

  expect(await findSubmittedCase(services)).toMatchObject({
    cause: 'unknown_chemical',
    stopReason,
  });
});

test.each([
  [/Perspiration/, 'sweat'],
  [/Use the cautious guide/, 'unknown_stain'],
])('continues Triage after %s with stainId=%s', async (buttonName, stainId) => {
  const services = await openStainObservations();
  await enterYellowCollarObservations();

  await pressButton(buttonName);
  await pressControl('radio', 'Cotton');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject({ stainId });
});

test('labels the suggestions as guesses', async () => {
  await openStainObservations();

  await enterYellowCollarObservations();

  expect(screen.getByText(/^These are only guesses/)).toBeVisible();
});

test.each([
  ['It appeared in storage', { fresh: false, treatedWith: null }],
  ['It appeared after a wash', { fresh: false, treatedWith: 'soap' }],
])('stores the answer "%s" as %j', async (context, expectedFields) => {
  const services = await openStainObservations();
  await pressButton('None of these');
  await pressButton('Not sure');
  await pressButton('Not sure');
  await pressControl('radio', context);

  await pressButton('Use the cautious guide');
  await pressControl('radio', 'Cotton');
  await pressButton('Show first action');

  expect(await findSubmittedCase(services)).toMatchObject(expectedFields);
});

test('reopens on the suggestions for the earlier answers', async () => {
  await openStainObservations();
  await enterYellowCollarObservations();
  await pressButton('Close');

  await pressButton(/I don’t know what it is/);

  expect(getControl('button', /Perspiration/)).toBeVisible();
});

test('returns to the previous question on the iOS back swipe', async () => {
  await openStainObservations();
  await pressButton('None of these');
  await pressControl('radio', 'Yellow');

  fireEvent(screen.getByText('How does it look?'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await waitUntilIdle();

  expect(getControl('radio', 'Yellow')).toBeSelected();
});

describe('system Back', () => {
  beforeEach(emulateAndroid);

  test('returns to the previous question with its answer', async () => {
    await openStainObservations();
    await pressButton('None of these');
    await pressControl('radio', 'Yellow');

    await pressSystemBack();

    expect(getControl('radio', 'Yellow')).toBeChecked();
  });

  test('returns to Triage from the first question', async () => {
    await openStainObservations();

    await pressSystemBack();

    expect(getControl('button', 'Show first action')).toBeVisible();
  });
});
