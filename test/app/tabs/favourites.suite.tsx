import { fireEvent, screen } from '@testing-library/react-native';
import { addFavourite } from '@/stains/actions/add-favourite.action';
import { launchApp, pressButton, pressControl, waitUntilIdle } from '../../support/app-driver';
import { buildTriageDraft } from '../../support/case-builders';
import { createTestServices } from '../../support/test-services';

async function launchOnFavourites() {
  const services = createTestServices();
  await addFavourite(services, {
    draft: buildTriageDraft({ item: 'carpet', material: 'wool', color: 'white', fresh: false }),
  });
  await launchApp(services);
  await pressButton('Favourites');
  return services;
}

async function performRowAction(rowTitle: string, actionName: string) {
  fireEvent(screen.getByText(rowTitle), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

test('names the item, fabric, colour and age of the favourite guide', async () => {
  await launchOnFavourites();

  expect(screen.getByText('White wool carpet · old')).toBeVisible();
});

test('previews the favourite guide, not the default one', async () => {
  await launchOnFavourites();

  await pressButton(/^Coffee/);

  expect(screen.getByText('Shown for wool')).toBeVisible();
});

test('stores another age of the same entry as a second favourite', async () => {
  await launchOnFavourites();
  await pressButton(/^Coffee/);
  await pressControl('radio', /^Fresh/);

  await pressButton('Add to favourites');
  await pressButton('Back');

  expect(screen.getAllByText('Coffee')).toHaveLength(2);
});

test('a star makes no call whose cost grows with the number of favourites', async () => {
  const { favourites } = (await launchOnFavourites()).repositories;
  await pressButton('Library');
  await pressButton('Favourites');
  await pressButton(/^Coffee/);
  const spies = (['listFavourites', 'listFavouriteStainIds', 'countFavourites'] as const).map(
    methodName => jest.spyOn(favourites, methodName)
  );

  await pressButton('Remove from favourites');
  await pressButton('Add to favourites');

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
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

test('lets the user remove a favourite whose entry is gone', async () => {
  const services = createTestServices();
  await addFavourite(services, { draft: buildTriageDraft({ stainId: 'removed_stain' }) });
  await launchApp(services);
  await pressButton('Favourites');

  await performRowAction('No longer available', 'remove');

  expect(await services.repositories.favourites.listFavourites()).toEqual([]);
});

test('Home does not say that there are no favourites before they are counted', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.repositories.favourites, 'countFavourites')
    .mockReturnValue(new Promise(() => {}));

  await launchApp(services);

  expect(screen.queryByText('Keep useful guides at hand')).toBeNull();
});
