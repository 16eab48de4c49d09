import type { Content } from '@/stains/interfaces/content.interface';
import type { FirstAid, StainEntry } from '@/stains/interfaces/stain.interface';

const QUOTED_TEXT = /“([^”]+)”/g;

/**
 * Returns the entries whose titles englishText quotes, in order. Both languages quote the same
 * entries, so only English is read.
 */
export function listQuotedStains(content: Content, englishText: string): StainEntry[] {
  const titles = new Set(Array.from(englishText.matchAll(QUOTED_TEXT), ([, title]) => title));
  return [...titles].flatMap(title => content.stains.filter(stain => stain.titles.en === title));
}

export function listLinkedStains(content: Content, firstAid: FirstAid): StainEntry[] {
  return listQuotedStains(content, `${firstAid.advice.en} ${firstAid.expectedOutcome.en}`);
}
