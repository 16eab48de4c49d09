import { lowercaseFirst } from '@/helpers/text.helper';
import type { Language } from '@/interfaces/locale.interface';
import type { Supply } from '@/stains/interfaces/guide.interface';

/** Returns the name and the qualifier on one line: "White vinegar (5% acidity)". */
export function formatSupplyLabel(
  supply: Pick<Supply, Language | 'qualifier'>,
  language: Language
): string {
  const qualifier = supply.qualifier?.[language];
  return qualifier === undefined
    ? supply[language]
    : `${supply[language]} (${lowercaseFirst(qualifier)})`;
}
