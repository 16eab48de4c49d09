import type { FavouriteRepository, Repositories } from '@/stains/interfaces/repository.interface';
import { buildFavourite } from '../stored-data';

const OLDER_FAVOURITE = buildFavourite({ material: 'wool' }, '2027-01-07T10:00:00.000Z');
const NEWER_FAVOURITE = buildFavourite({ material: 'cotton' }, '2027-01-08T10:00:00.000Z');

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

  test('listFavouriteStainIds returns each stain once', async () => {
    await favourites.insertFavourite(buildFavourite({ stainId: 'tea' }));

    expect((await favourites.listFavouriteStainIds()).sort()).toEqual(['coffee', 'tea']);
  });

  test('countFavourites counts each fabric of a stain', async () => {
    expect(await favourites.countFavourites()).toBe(2);
  });

  test.each([
    [OLDER_FAVOURITE.guideId, true],
    ['coffee', false],
  ])('hasFavourite for guideId=%s is %s', async (guideId, expected) => {
    expect(await favourites.hasFavourite(guideId)).toBe(expected);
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
