import { fireEvent, screen } from '@testing-library/react-native';
import { addFavourite } from '@/stains/actions/add-favourite.action';
import { launchOnGuide } from '../support/app-cases';
import { launchApp, pressButton, waitUntilIdle } from '../support/app-driver';
import { createTestServices } from '../support/test-services';

async function launchOnFavourites() {
  await launchOnGuide({ material: 'wool', fresh: false });
  await pressButton('Add to favourites');
  await pressButton('Back');
  await pressButton('Favourites');
}

async function performRowAction(rowTitle: string, actionName: string) {
  fireEvent(screen.getByText(rowTitle), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

test('names the fabric and condition of the favourite guide', async () => {
  await launchOnFavourites();

  expect(screen.getByText('Wool · old')).toBeVisible();
});

test('previews the favourite guide, not the default one', async () => {
  await launchOnFavourites();

  await pressButton(/^Coffee/);

  expect(screen.getByText('Shown for wool')).toBeVisible();
});

test('removes a favourite through its screen-reader action', async () => {
  await launchOnFavourites();

  await performRowAction('Coffee', 'remove');

  expect(screen.getByText(/^No favourites yet/)).toBeVisible();
});

test('restores a removed favourite on Undo', async () => {
  await launchOnFavourites();
  await performRowAction('Coffee', 'remove');

  await pressButton('Undo');

  expect(screen.getByText('Coffee')).toBeVisible();
});

test('lets the user remove a favourite whose guide is gone', async () => {
  const services = createTestServices();
  await addFavourite(services, { guideId: 'coffee.removed_variant' });
  await launchApp(services);
  await pressButton('Favourites');

  await performRowAction('No longer available', 'remove');

  expect(await services.repositories.favourites.listFavourites()).toEqual([]);
});
