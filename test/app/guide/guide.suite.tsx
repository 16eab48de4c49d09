import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createServicesWithGuide,
  failProgressWrites,
  findStoredCase,
  launchOnCase,
  launchOnGuide,
  START_TIMER_PATTERN,
} from '../../support/app-cases';
import {
  advanceUntilButton,
  getControl,
  pressAndDismissSheet,
  pressButton,
  setAppState,
} from '../../support/app-driver';
import { launchOnBleachTest } from '../../support/guide-driver';

describe('steps', () => {
  test('omits the stronger stages when the stain is gone', async () => {
    await launchOnGuide();
    await advanceUntilButton('Yes, it’s gone');

    await pressButton('Yes, it’s gone');

    expect(screen.getByRole('heading', { name: /^Wash/ })).toBeVisible();
  });

  test.each([
    ['US', '2 cups'],
    ['GB', '500 ml'],
  ])('shows amounts for the region %s as "%s"', async (countryCode, expectedAmount) => {
    const { fakes } = await launchOnBleachTest();

    fakes.locale.setCountryCode(countryCode);
    await setAppState('active');

    expect(screen.getByText(expectedAmount)).toBeVisible();
  });

  test('labels a check with its own answers', async () => {
    await launchOnGuide({ stainId: 'vomit' });

    await advanceUntilButton('No, or already washed');

    expect(getControl('button', 'Yes, or not sure')).toBeVisible();
  });

  test('expands a later step in "All steps"', async () => {
    await launchOnGuide();
    await pressButton('All steps');

    await pressButton(/Test the oxygen bleach/);

    expect(screen.getByText('2 cups')).toBeVisible();
  });

  test('goes back to the check, not to a skipped step', async () => {
    await launchOnGuide();
    await advanceUntilButton('Yes, it’s gone');
    await pressButton('Yes, it’s gone');

    await pressButton('Back a step');

    expect(getControl('button', 'Not yet')).toBeVisible();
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

describe('a failed spot test', () => {
  beforeEach(async () => {
    await launchOnBleachTest();
    await pressButton('Failed');
  });

  test('is reported with its product on the next step', () => {
    expect(screen.getByText('Oxygen bleach failed the spot test')).toBeVisible();
  });

  test('is not reported again one step later', async () => {
    await pressButton('Next step');

    expect(screen.queryByText('Oxygen bleach failed the spot test')).toBeNull();
  });

  test('is marked in the step list', async () => {
    await pressButton('All steps');

    expect(getControl('button', /Test the oxygen bleach/)).toHaveTextContent(/Failed/);
  });

  test('keeps the earlier steps done', async () => {
    await pressButton('All steps');

    expect(screen.getAllByHintText('Done').at(-1)).toHaveTextContent(/Is the stain gone/);
  });
});

describe('"Skip this product"', () => {
  beforeEach(async () => {
    await launchOnBleachTest();
    await pressButton('Skip this product');
  });

  test('leaves the test of that product', () => {
    expect(screen.queryByText('Test the oxygen bleach')).toBeNull();
  });

  test('is reverted by Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByText('Test the oxygen bleach')).toBeVisible();
  });
});

describe('the heat warning', () => {
  const HEAT_WARNING_PATTERN = /Do not dry with heat until the stain is gone/;

  test('is absent from the first step', async () => {
    await launchOnGuide({ heatExposed: true });

    expect(screen.queryByText(HEAT_WARNING_PATTERN)).toBeNull();
  });

  test('is shown on the drying step', async () => {
    await launchOnGuide({ heatExposed: true });

    await advanceUntilButton('Finish');

    expect(screen.getByText(HEAT_WARNING_PATTERN)).toBeVisible();
  });
});

describe('the menu', () => {
  test('stars the guide', async () => {
    await launchOnGuide();
    await pressButton('More options');

    await pressButton(/Add to favourites/);

    expect(getControl('button', /Remove from favourites/)).toBeVisible();
  });

  test('shares the guide', async () => {
    const { fakes } = await launchOnCase(await createServicesWithGuide());
    await pressButton('More options');

    await pressAndDismissSheet('Share guide');

    expect(fakes.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Test the oxygen bleach')
    );
  });
});

describe('stopping', () => {
  test('stores the reason of a pressed stop condition', async () => {
    const services = await launchOnGuide({ material: 'upholstery_removable_cover' });

    await pressButton(/^Stop if it says/);

    expect(await findStoredCase(services)).toMatchObject({ stopReason: 'dry_clean_only' });
  });

  test('advises a rinse when the guide is stopped after an agent was applied', async () => {
    await launchOnGuide();
    await advanceUntilButton(START_TIMER_PATTERN);
    await pressButton(START_TIMER_PATTERN);

    await pressButton('More options');
    await pressButton(/Stop this guide/);
    await pressButton('Stop and close case');

    expect(screen.getByText(/^Rinse off any product/)).toBeVisible();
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
