import { createSearchIndexInBatches, searchStains } from '@/stains/rules/search.rule';
import { content } from '../content/support/bundled-content';
import { products, searchIds } from './bundled-search';

test('gives the results of createSearchIndex for every title', async () => {
  const titles = content.stains.map(stain => stain.titles.en);

  const index = await createSearchIndexInBatches(content.stains, 'en', products);

  expect(titles.map(title => searchStains(index, title).map(({ id }) => id))).toEqual(
    titles.map(title => searchIds(title, 'en'))
  );
});

test('lets another task run before the index is complete', async () => {
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await createSearchIndexInBatches(content.stains, 'en', products);

  expect(otherTask).toHaveBeenCalled();
});
