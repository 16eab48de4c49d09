import { screen } from '@testing-library/react-native';
import { getFirstAid, getStain } from '@/stains/rules/stain.rule';
import { content } from '../../content/support/bundled-content';
import { findSubmittedCase } from '../../support/app-cases';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  pressText,
  typeText,
} from '../../support/app-driver';
import type { TestServices } from '../../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await launchApp();
});

async function submitEntry() {
  await pressButton('Start case from this');
  await pressButton('Show first action');
  return findSubmittedCase(services);
}

describe('the entry of a common stain on Home', () => {
  beforeEach(() => pressButton('Coffee'));

  test('shows its first action after one tap', () => {
    expect(screen.getByText(/^Blot .* Do not rub\.$/)).toBeVisible();
  });

  test('does not pre-fill the fabric that was previewed by default', async () => {
    await pressButton('Start case from this');

    expect(getControl('radio', 'Cotton')).not.toBeSelected();
  });

  test('pre-fills the stain and the chosen fabric, and no default', async () => {
    await pressButton(/Shown for cotton/);
    await pressControl('radio', 'Denim');

    expect((await submitEntry())?.givenAnswers).toMatchObject({
      stainId: 'coffee',
      material: 'denim',
      item: null,
      color: null,
      fresh: null,
    });
  });

  test('pre-fills the chosen item, colour and age', async () => {
    await pressButton(/Clothes, bedding/);
    await pressControl('radio', /Carpet, rug/);
    await pressControl('radio', 'Dark');
    await pressControl('radio', /^Old/);

    expect((await submitEntry())?.givenAnswers).toMatchObject({
      item: 'carpet',
      material: null,
      color: 'dark',
      fresh: false,
    });
  });

  test('shares the guide with the fabric that it is for', async () => {
    await pressButton('Share guide');

    expect(services.fakes.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Only for: cotton')
    );
  });

  test('has advice for someone who is not at home', async () => {
    await pressButton(/Not at home\?/);

    expect(screen.getByText('Until you get home')).toBeVisible();
  });

  test('opens the product page of a supply', async () => {
    await pressButton(/“oxi” powder/);

    expect(screen.getByText(content.products.oxygen_bleach.summary.en)).toBeVisible();
  });

  test('shows a product that was switched off as missing instead of as a supply', async () => {
    await pressButton(/“oxi” powder/);
    await pressControl('switch', 'I have this at home');

    await pressButton('Back');

    expect(screen.getByText('You don’t have')).toBeVisible();
    expect(screen.queryByText(/“oxi” powder/)).toBeNull();
  });
});

describe.each(['Home', 'Library'])('an item in the query of %s', tabName => {
  beforeEach(async () => {
    await pressButton(tabName);
    await typeText('Search stains', 'blood on mattress');
    await pressText('Blood');
  });

  test('selects the advice for that item', () => {
    const { advice } = getFirstAid(content, getStain(content, 'blood'), 'mattress');

    expect(screen.getByText(advice.en)).toBeVisible();
    expect(getControl('button', /^Mattress/)).toBeVisible();
  });

  test('carries into the case', async () => {
    expect((await submitEntry())?.givenAnswers).toMatchObject({
      stainId: 'blood',
      item: 'mattress',
    });
  });
});

describe.each(['Home', 'Library'])('a fabric in the query of %s', tabName => {
  beforeEach(async () => {
    await pressButton(tabName);
    await typeText('Search stains', 'blood on wool jumper');
    await pressText('Blood');
  });

  test('is named below the title', () => {
    expect(screen.getByText(/^Wool.*steps/)).toBeVisible();
  });

  test('selects the fabric of the preview', () => {
    expect(screen.getByText(/^Shown for wool/)).toBeVisible();
  });

  test('carries into the case', async () => {
    expect((await submitEntry())?.givenAnswers).toMatchObject({ material: 'wool' });
  });
});

describe('an entry that the advice names', () => {
  beforeEach(async () => {
    await pressButton('Coffee');
    await pressControl('radio', 'White');
    await pressButton(/^Coffee with milk/);
  });

  test('opens with the same choices', () => {
    expect(screen.getByRole('heading', { name: 'Coffee with milk' })).toBeVisible();
    expect(getControl('radio', 'White')).toBeSelected();
  });

  test('returns to the entry that named it', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Coffee' })).toBeVisible();
  });
});
