import { screen } from '@testing-library/react-native';
import { LAUNDRY_PROBLEMS } from '@/stains/pages/library/ui/LibrarySections';
import { findStain, getStain } from '@/stains/rules/stain.rule';
import { content } from '../../content/support/bundled-content';
import {
  getControl,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../support/app-driver';
import { createTestServices } from '../../support/test-services';

describe('the Library', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Library');
  });

  test('opens on its sections, with the alphabetical list last', () => {
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Library',
      'Common stains',
      'Laundry problems',
      'Products',
      'Not recommended',
      'All stains, A–Z',
    ]);
  });

  test('opens a laundry problem from the expanded section', async () => {
    await pressButton('All laundry problems');

    await pressButton('Washed a tissue');

    expect(screen.getByText(getStain(content, 'washed_tissue').advice.en)).toBeVisible();
  });

  test('collapses the expanded section on "Show fewer"', async () => {
    await pressButton('All products');

    await pressButton('Show fewer');

    expect(screen.queryByText('Glycerin')).toBeNull();
  });

  test('opens a product from the expanded section', async () => {
    await pressButton('All products');

    await pressButton('Glycerin');

    expect(screen.getByText(content.products.glycerin.summary.en)).toBeVisible();
  });

  test('renders later results only on request', async () => {
    await typeText('Search stains', 'c');
    expect(screen.queryByText('Cherry')).toBeNull();

    await pressButton('Show more');
    await pressButton('Show more');

    expect(screen.getByText('Cherry')).toBeVisible();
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

test('every laundry problem is a bundled entry', () => {
  expect(LAUNDRY_PROBLEMS.filter(({ id }) => findStain(content, id) === null)).toEqual([]);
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
