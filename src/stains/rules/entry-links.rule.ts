import type { Content } from '@/stains/interfaces/content.interface';
import type { FirstAid, StainEntry } from '@/stains/interfaces/stain.interface';

const QUOTED_TEXT = /“([^”]+)”/g;

/**
 * Returns the entries whose titles the texts of firstAid quote, in order. Both languages quote the
 * same entries, so only English is read.
 */
export function listLinkedStains(content: Content, firstAid: FirstAid): StainEntry[] {
  const text = `${firstAid.advice.en} ${firstAid.expectedOutcome.en}`;
  const titles = new Set(Array.from(text.matchAll(QUOTED_TEXT), ([, title]) => title));
  return [...titles].flatMap(title => content.stains.filter(stain => stain.titles.en === title));
}
