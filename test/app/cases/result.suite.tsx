import { screen } from '@testing-library/react-native';
import { setProductMissing } from '@/stains/actions/set-product-missing.action';
import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import { getBundledContent } from '../../../dev/bundled-content';
import { createServicesWithGuide, launchOnCase, launchOnGuide } from '../../support/app-cases';
import {
  advanceUntilButton,
  finishGuide,
  pressButton,
  pressControl,
} from '../../support/app-driver';
import { CASE_ID } from '../../support/case-builders';

test('shows the success title for a removed stain', async () => {
  await launchOnGuide();

  await finishGuide('Removed');

  expect(screen.getByText('It’s gone. Nicely done!')).toBeVisible();
});

test('warns of dryer ignition after an oil stain is removed', async () => {
  await launchOnGuide({ stainId: 'cooking_oil' });

  await finishGuide('Removed');

  expect(screen.getByText(/in a dryer/)).toBeVisible();
});

test('shows the heat warning for an improved stain', async () => {
  await launchOnGuide();

  await finishGuide('Improved');

  expect(screen.getByText(/^Keep it away from heat/)).toBeVisible();
});

test('shows the summary for the dry cleaner when the stain is worse', async () => {
  await launchOnGuide();

  await finishGuide('Worse');

  expect(screen.getByText('What to tell the dry cleaner')).toBeVisible();
});

test('tells the owner of a carpet to check for a mark that comes back', async () => {
  await launchOnGuide({ item: 'carpet', material: 'wool' });

  await finishGuide('Removed');

  expect(screen.getByText(/^A mark can rise again/)).toBeVisible();
});

test.each([
  ['washable', /^Once it is dry and has no smell, wash it as usual/],
  ['mattress', /^Blotting cannot remove all of the earlier product/],
] as const)('after the rinse-only guide on %s, says %s', async (item, expectedText) => {
  await launchOnGuide({ item, treated: true, treatedProducts: ['bleach'] });

  await finishGuide('Improved');

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('when a mark remains and every product is missing', () => {
  beforeEach(async () => {
    const services = await createServicesWithGuide();
    for (const agent of CLEANING_AGENTS) {
      const change = { agent, isMissing: true, caseId: CASE_ID };
      await setProductMissing(services, getBundledContent(), change);
    }
    await launchOnCase(services);
    await finishGuide('Improved');
  });

  test('says what to buy instead of offering another attempt', () => {
    expect(screen.getByText('Oxygen bleach')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Try another round' })).toBeNull();
  });

  test('offers another attempt once the user has a product', async () => {
    await pressControl('checkbox', 'Oxygen bleach');

    expect(screen.getByRole('button', { name: 'Try another round' })).toBeVisible();
  });
});

describe('after a step that offered the dryer or air-drying', () => {
  async function finishIllnessGuide(outcome: string) {
    await launchOnGuide({ stainId: 'vomit' });
    await advanceUntilButton('Yes, or not sure');
    await pressButton('Yes, or not sure');
    await finishGuide(outcome);
  }

  test('the advice allows for either', async () => {
    await finishIllnessGuide('Unchanged');

    expect(screen.getByText(/^If you used a dryer, it needed that/)).toBeVisible();
  });

  test('the summary does not state the heat as a fact', async () => {
    await finishIllnessGuide('Worse');

    expect(screen.getByText('Possibly tumble-dried')).toBeVisible();
  });

  test('the footer of the next attempt names the pre-filled heat', async () => {
    await finishIllnessGuide('Improved');

    await pressButton('Try another round');

    expect(screen.getByText(/^Vomit.*exposed to heat$/)).toBeVisible();
  });
});
