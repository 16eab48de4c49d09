import type { Language } from '@/interfaces/locale.interface';
import { ITEM_PHRASES, type SpecialItemCode } from './item-phrases';
import { compilePhrases } from './phrase-list';
import { addWord, findWithinDistance, listTranspositions, type WordTrees } from './word-trees';

export interface ItemMention {
  item: SpecialItemCode;
  /** The tokens of the query that name item, separated by spaces. */
  text: string;
}

function compileItemPatterns(language: Language) {
  const { exclusions, items } = ITEM_PHRASES[language];
  const typoTrees: WordTrees<SpecialItemCode> = new Map();
  for (const { item, typoTargets = [] } of items) {
    typoTargets.forEach(text => addWord(typoTrees, text, item));
  }
  return {
    exclusions: compilePhrases(exclusions),
    items: items.map(({ item, phrases, typoTargets = [] }) => ({
      item,
      pattern: compilePhrases([phrases, ...typoTargets.flatMap(listTranspositions)].join()),
    })),
    typoTrees,
  };
}

/** Filled on first use, so that start-up compiles no pattern. */
const patternsByLanguage: Partial<Record<Language, ReturnType<typeof compileItemPatterns>>> = {};

/** Returns the items in query order. Typos are tried only when no item is spelled correctly. */
export function findItemMentions(normalizedQuery: string, language: Language): ItemMention[] {
  patternsByLanguage[language] ??= compileItemPatterns(language);
  const { exclusions, items, typoTrees } = patternsByLanguage[language];
  const text = normalizedQuery.replace(exclusions, '');

  const mentions = items.flatMap(
    ({ item, pattern }) => text.match(pattern)?.map(phrase => ({ item, text: phrase.trim() })) ?? []
  );
  if (mentions.length > 0) {
    const getOffset = (mention: ItemMention) => text.indexOf(` ${mention.text} `);
    return mentions.sort((first, second) => getOffset(first) - getOffset(second));
  }
  return text
    .split(' ')
    .flatMap(token => findWithinDistance(typoTrees, token, 1).map(item => ({ item, text: token })));
}
