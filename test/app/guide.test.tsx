import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { emulateAndroid } from '../support/android-driver';
import { failProgressWrites, findStoredCase, launchOnGuide } from '../support/app-cases';
import { advanceUntilButton, getControl, pressButton } from '../support/app-driver';

describe('steps', () => {
  test('marks the stronger stages as skipped when the stain is gone', async () => {
    await launchOnGuide();
    await advanceUntilButton('Yes, it’s gone');

    await pressButton('Yes, it’s gone');

    expect(getControl('button', /Test the oxygen bleach/)).toHaveTextContent(/Skipped/);
  });

  test('goes back to the check, not to a skipped step', async () => {
    await launchOnGuide();
    await advanceUntilButton('Yes, it’s gone');
    await pressButton('Yes, it’s gone');

    await pressButton('Back a step');

    expect(getControl('button', 'Still there')).toBeVisible();
  });

  test('offers no "Next step" on a spot test', async () => {
    await launchOnGuide({ material: 'unknown' });

    await advanceUntilButton('Passed');

    expect(screen.queryByRole('button', { name: 'Next step' })).toBeNull();
  });

  test('announces the new step', async () => {
    await launchOnGuide();

    await pressButton('Next step');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Step 2 of/)
    );
  });

  test('shows an error when a step cannot be saved', async () => {
    const services = await launchOnGuide();
    failProgressWrites(services);

    await pressButton('Next step');

    expect(screen.getByText(/^That change could not be saved/)).toBeVisible();
  });

  test('warns against the product when a failed spot test cannot be saved', async () => {
    const services = await launchOnGuide({ material: 'unknown' });
    await advanceUntilButton('Failed');
    failProgressWrites(services);

    await pressButton('Failed');

    expect(screen.getByText(/^Do not use this product on the stain/)).toBeVisible();
  });
});

test('counts the checked supplies', async () => {
  emulateAndroid();
  await launchOnGuide();
  await pressButton(/Supplies/);

  fireEvent.press(screen.getAllByRole('checkbox')[0]);

  expect(getControl('button', /Supplies/)).toHaveTextContent(/1 of/);
});

describe('stopping', () => {
  test('stores the reason of a pressed stop condition', async () => {
    const services = await launchOnGuide({ material: 'upholstery_removable_cover' });

    await pressButton(/^Stop if the label/);

    expect(await findStoredCase(services)).toMatchObject({ stopReason: 'dry_clean_only' });
  });

  test('advises a rinse when the guide is stopped after an agent was applied', async () => {
    await launchOnGuide();
    await advanceUntilButton('Start timer');

    await pressButton('Stop this guide');
    await pressButton('Stop and close case');

    expect(screen.getByText(/rinse off what you applied/)).toBeVisible();
  });
});

describe('the screen wake lock', () => {
  test('is acquired while a guide is open', async () => {
    const { fakes } = await launchOnGuide();

    expect(fakes.screenWakeLock.acquire).toHaveBeenCalledTimes(1);
  });

  test('is released when the user leaves the guide', async () => {
    const { fakes } = await launchOnGuide();

    await pressButton('Back');

    expect(fakes.screenWakeLock.release).toHaveBeenCalledTimes(1);
  });
});
