import { validateContent } from '@/stains/content/validate-content';
import { buildContent } from '../support/content-builders';

const content = buildContent();

test.each([
  ['a missing page', undefined, 'products.vinegar: expected an object'],
  ['the record of another product', content.products.salt, 'products.vinegar.id: expected vinegar'],
  [
    'a substitute that no guide uses',
    { ...content.products.vinegar, substituteIds: ['ammonia'] },
    'products.vinegar.substituteIds[0]: expected a CleaningAgent',
  ],
])('validateContent rejects %s', (_description, vinegar, expectedError) => {
  expect(validateContent({ ...content, products: { ...content.products, vinegar } })).toEqual({
    status: 'invalid',
    errors: [expect.stringContaining(expectedError)],
  });
});
