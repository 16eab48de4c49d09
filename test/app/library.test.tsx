import { screen } from '@testing-library/react-native';
import { content } from '../content/support/bundled-content';
import { getControl, launchApp, pressButton, pressControl, typeText } from '../support/app-driver';
import { createTestServices } from '../support/test-services';

describe('the Library', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Library');
  });

  test('finds an entry by an alias', async () => {
    await typeText('Search stains', 'Merlot 🍷');

    expect(screen.getByText('Red wine')).toBeVisible();
  });

  test('lists the entries of the chosen cause', async () => {
    await pressControl('radio', 'Wax');

    expect(screen.getByText('Candle wax')).toBeVisible();
  });

  test('offers the general guides when nothing matches', async () => {
    await typeText('Search stains', '12345');

    expect(getControl('button', /Drink stain/)).toBeVisible();
  });

  test('shows a typed stain of another cause with that cause', async () => {
    await pressControl('radio', 'Food');

    await typeText('Search stains', 'egg');

    expect(getControl('button', /^Egg/)).toHaveTextContent(/Protein$/);
  });

  test('shows a typed stain that has no guide for the fabric as such', async () => {
    await pressButton('Any fabric');
    await pressControl('radio', 'Silk');

    await typeText('Search stains', 'rusty water');

    expect(getControl('button', /^Rusty water/)).toHaveTextContent(/No safe home method$/);
  });

  test('refuses a 1 MB query', async () => {
    await typeText('Search stains', 'coffee '.repeat(150_000));

    expect(screen.getByText(/^That is too long to search/)).toBeVisible();
  });

  test('previews an entry for the fabric of the filter', async () => {
    await pressButton('Any fabric');
    await pressControl('radio', 'Wool');
    await typeText('Search stains', 'merlot');

    await pressButton(/Red wine/);

    expect(screen.getByText('Shown for wool')).toBeVisible();
  });
});

test('offers to clear filters that match no entry', async () => {
  const stains = content.stains.filter(stain => stain.cause !== 'wax');
  await launchApp(
    createTestServices({
      loadContent: () => ({ status: 'valid', content: { ...content, stains } }),
    })
  );
  await pressButton('Library');
  await pressControl('radio', 'Wax');

  await pressButton('Clear filters');

  expect(getControl('radio', 'All')).toBeSelected();
});
