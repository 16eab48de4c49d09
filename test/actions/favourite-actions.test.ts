import { addFavourite } from '@/stains/actions/add-favourite.action';
import { removeFavourite } from '@/stains/actions/remove-favourite.action';
import { START_TIME } from '../fakes/fake-clock';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';

const FAVOURITE = { guideId: 'coffee.standard', addedAt: START_TIME };

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await addFavourite(services, { guideId: FAVOURITE.guideId });
});

test('addFavourite stores the current time', async () => {
  expect(await services.repositories.favourites.listFavourites()).toEqual([FAVOURITE]);
});

test('removeFavourite deletes the favourite', async () => {
  await removeFavourite(services, FAVOURITE.guideId);

  expect(await services.repositories.favourites.listFavourites()).toEqual([]);
});

test('addFavourite with the previous addedAt restores the position', async () => {
  services.fakes.clock.advanceSeconds(60);
  await addFavourite(services, { guideId: 'cooking_oil.standard' });
  await removeFavourite(services, FAVOURITE.guideId);

  await addFavourite(services, FAVOURITE);

  expect(await services.repositories.favourites.listFavourites()).toMatchObject([
    { guideId: 'cooking_oil.standard' },
    FAVOURITE,
  ]);
});
