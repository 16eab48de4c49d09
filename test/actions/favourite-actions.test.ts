import { addFavourite } from '@/stains/actions/add-favourite.action';
import { removeFavourite } from '@/stains/actions/remove-favourite.action';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { buildFavourite } from '../repository/stored-data';
import { buildTriageDraft } from '../support/case-builders';

const FAVOURITE = buildFavourite();

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await addFavourite(services, { draft: FAVOURITE.draft });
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
  await addFavourite(services, { draft: buildTriageDraft({ material: 'wool' }) });
  await removeFavourite(services, FAVOURITE.guideId);

  await addFavourite(services, FAVOURITE);

  expect(await services.repositories.favourites.listFavourites()).toMatchObject([
    { draft: { material: 'wool' } },
    FAVOURITE,
  ]);
});
