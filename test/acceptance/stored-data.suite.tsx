import { fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { launchOnCaseWithPhoto } from '../support/app-cases';
import { launchApp, pressButton, waitUntilIdle } from '../support/app-driver';

const EMPTY_FAVOURITES_TEXT = 'No favourites yet — tap the star on any guide.';

describe('check 1: fresh install', () => {
  const TAB_LABELS = ['Home', 'Library', 'History', 'Favourites'];

  test.each([
    ['History', 'No cases yet.'],
    ['Favourites', EMPTY_FAVOURITES_TEXT],
  ])('%s shows its empty state and nothing else', async (tabName, expectedText) => {
    await launchApp();

    await pressButton(tabName);

    const texts = screen.getAllByText(/\w/).map(text => text.props.children);
    expect(texts).toEqual([tabName, expectedText, ...TAB_LABELS]);
  });
});

describe('check 10: delete a case with a photo', () => {
  async function deleteCaseWithPhoto() {
    const services = await launchOnCaseWithPhoto();
    expect(screen.getByRole('button', { name: 'View photo full screen' })).toBeVisible();
    expect(services.fakes.photoStorage.fileNames.size).toBe(1);
    await pressButton('Delete case');
    await pressButton('Delete');
    return services;
  }

  test('removes the case from History', async () => {
    await deleteCaseWithPhoto();

    await pressButton('History');

    expect(screen.getByText('No cases yet.')).toBeVisible();
  });

  test('deletes the photo file', async () => {
    const services = await deleteCaseWithPhoto();

    expect([...services.fakes.photoStorage.fileNames]).toEqual([]);
  });
});

describe('check 12: favourites round trip', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Red wine');
    await pressButton('Add to favourites');
    await pressButton('Back');
    await pressButton('Favourites');
  });

  test('lists the added guide', () => {
    expect(screen.getByText('Red wine')).toBeVisible();
  });

  // Jest has no layout to swipe across; test/e2e/flows performs the real gesture.
  test('returns to the empty state after a swipe', async () => {
    fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen');
    await waitUntilIdle();

    expect(screen.getByText(EMPTY_FAVOURITES_TEXT)).toBeVisible();
  });
});
