import type { FavouriteRepository, Repositories } from '@/stains/interfaces/repository.interface';

const OLDER_FAVOURITE = { guideId: 'tea.standard', addedAt: '2027-01-07T10:00:00.000Z' };
const NEWER_FAVOURITE = { guideId: 'coffee.standard', addedAt: '2027-01-08T10:00:00.000Z' };

export function defineFavouriteTests(createRepositories: () => Promise<Repositories>): void {
  let favourites: FavouriteRepository;

  beforeEach(async () => {
    ({ favourites } = await createRepositories());
    await favourites.insertFavourite(NEWER_FAVOURITE);
    await favourites.insertFavourite(OLDER_FAVOURITE);
  });

  test('listFavourites orders by addedAt, newest first', async () => {
    expect(await favourites.listFavourites()).toEqual([NEWER_FAVOURITE, OLDER_FAVOURITE]);
  });

  test('insertFavourite keeps an existing favourite', async () => {
    await favourites.insertFavourite({ ...OLDER_FAVOURITE, addedAt: '2027-01-09T10:00:00.000Z' });

    expect(await favourites.listFavourites()).toEqual([NEWER_FAVOURITE, OLDER_FAVOURITE]);
  });

  test('deleteFavourite deletes only that guide', async () => {
    await favourites.deleteFavourite(NEWER_FAVOURITE.guideId);

    expect(await favourites.listFavourites()).toEqual([OLDER_FAVOURITE]);
  });

  test('deleteFavourite ignores an unknown guide', async () => {
    await favourites.deleteFavourite('unknown');

    expect(await favourites.listFavourites()).toHaveLength(2);
  });
}
