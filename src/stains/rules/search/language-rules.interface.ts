type Rewrite = [pattern: RegExp, replacement: string];

/**
 * The search configuration of one language. Word lists are whitespace-separated. stopWords lists
 * every form of a word; the other lists are compared by stem and need only one.
 */
export interface LanguageRules {
  stemWord(word: string): string;
  /** Stems by word, for words that stemWord merges with an unrelated word or fails to merge. */
  stemOverrides: Record<string, string>;
  /** Each rewrite turns the stem of an adjective into a possible stem of its noun. */
  adjectiveRewrites: Rewrite[];
  /** Applied in order, the rewrites give the same key to spellings that sound alike. */
  phoneticRewrites: Rewrite[];
  /** Ignored in names and queries. */
  stopWords: string;
  /** Prepositions that introduce the stained item. */
  locationPrepositions: string;
  /** Words which say that the next word is absent. */
  negations: string;
  /** Words that can follow any stain, such as "mark". They match each other. */
  genericWords: string;
  /** Garments, household textiles and their parts. */
  itemWords: string;
  /** Colours and fabrics. */
  attributeWords: string;
  /** Verbs, people, places and other words that tell how the stain happened. */
  circumstanceWords: string;
  /** Words of any topic, such as "tricks". They are never corrected to a substance. */
  fillerWords: string;
  /** Comma-separated phrases: substances that people try as stain removers. */
  remedies: string;
  /**
   * A phrase list for compilePhrases, removed from queries: shops, appliances, colours and
   * idioms that share a word with a hazard.
   */
  ignoredPhrases: string;
}
