import type { Content, ContentResult } from '@/stains/interfaces/content.interface';

/** For tools and tests, which cannot work with invalid content. Throws the validation errors. */
export function getValidContent(result: ContentResult): Content {
  if (result.status === 'invalid') {
    throw new Error(`Invalid content:\n${result.errors.join('\n')}`);
  }
  return result.content;
}
