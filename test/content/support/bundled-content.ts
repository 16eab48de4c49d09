import { loadContent } from '@/stains/content/load-content';
import type { Content } from '@/stains/interfaces/content.interface';

function loadValidContent(): Content {
  const result = loadContent();
  if (result.status === 'invalid') {
    throw new Error(`Invalid content:\n${result.errors.join('\n')}`);
  }
  return result.content;
}

export const content = loadValidContent();
export const treatableStains = content.stains.filter(stain => !stain.stopCause);
export const treatments = Object.values(content.treatments);
export const stepRecords = Object.entries(content.steps).map(([id, step]) => ({ id, ...step }));
