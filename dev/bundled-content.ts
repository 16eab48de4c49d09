import { loadContent } from '@/stains/content/load-content';
import type { Content } from '@/stains/interfaces/content.interface';
import { getValidContent } from './valid-content';

export function getBundledContent(): Content {
  return getValidContent(loadContent());
}
