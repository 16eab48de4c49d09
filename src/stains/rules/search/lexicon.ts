import type { Language } from '@/interfaces/locale.interface';
import { ENGLISH_RULES } from './english-rules';
import type { LanguageRules } from './language-rules.interface';
import { compilePhrases } from './phrase-list';
import { RUSSIAN_RULES } from './russian-rules';
import { tokenizeText } from './tokenize-text';

const RULES_BY_LANGUAGE: Record<Language, LanguageRules> = { en: ENGLISH_RULES, ru: RUSSIAN_RULES };

/** The stem shared by all generic words. No token can produce it. */
const GENERIC_STEM = '*';
const NUMBER_OR_LETTER = /^(\d+|.)$/;

/** A word on none of the lists of LanguageRules has the role 'substance': it can name a stain. */
type WordRole = 'stop' | 'generic' | 'item' | 'attribute' | 'circumstance' | 'filler' | 'substance';

export interface Word {
  text: string;
  stem: string;
  role: WordRole;
}

/** The word lists of one language, prepared for lookup. */
export interface Lexicon {
  language: Language;
  ignoredPhrases: RegExp;
  analyzeToken(token: string): Word;
  isStopWord(token: string): boolean;
  getNounStems(adjectiveStem: string): string[];
  getPhoneticKey(stem: string): string;
  isLocationPreposition(word: Word): boolean;
  isNegation(word: Word): boolean;
  /** Returns the stems of each remedy phrase that starts with firstWord. */
  listRemedies(firstWord: Word): string[][];
}

export function createLexicon(language: Language): Lexicon {
  const rules = RULES_BY_LANGUAGE[language];
  const stemOverrides = new Map(Object.entries(rules.stemOverrides));
  const stopWords = new Set(tokenizeText(rules.stopWords));
  const locationPrepositions = new Set(tokenizeText(rules.locationPrepositions));
  const negations = new Set(tokenizeText(rules.negations));
  const rolesByStem = new Map([
    ...getRoleEntries(rules.fillerWords, 'filler'),
    ...getRoleEntries(rules.circumstanceWords, 'circumstance'),
    ...getRoleEntries(rules.itemWords, 'item'),
    ...getRoleEntries(rules.attributeWords, 'attribute'),
    ...getRoleEntries(rules.genericWords, 'generic'),
  ]);
  const remediesByFirstStem = new Map<string, string[][]>();
  for (const remedy of rules.remedies.split(',')) {
    const stems = tokenizeText(remedy).map(token => analyzeToken(token).stem);
    remediesByFirstStem.set(stems[0], [...(remediesByFirstStem.get(stems[0]) ?? []), stems]);
  }

  function getStem(token: string): string {
    return stemOverrides.get(token) ?? rules.stemWord(token);
  }

  function getRoleEntries(wordList: string, role: WordRole): Array<[string, WordRole]> {
    return tokenizeText(wordList).map(token => [getStem(token), role]);
  }

  function analyzeToken(text: string): Word {
    if (stopWords.has(text)) {
      return { text, stem: text, role: 'stop' };
    }
    if (NUMBER_OR_LETTER.test(text)) {
      return { text, stem: text, role: 'circumstance' };
    }
    const stem = getStem(text);
    const role = rolesByStem.get(stem) ?? 'substance';
    return { text, stem: role === 'generic' ? GENERIC_STEM : stem, role };
  }

  return {
    language,
    ignoredPhrases: compilePhrases(rules.ignoredPhrases),
    analyzeToken,
    isStopWord: token => stopWords.has(token),
    getNounStems: adjectiveStem =>
      rules.adjectiveRewrites
        .filter(([pattern]) => pattern.test(adjectiveStem))
        .map(([pattern, replacement]) => adjectiveStem.replace(pattern, replacement)),
    getPhoneticKey: stem =>
      rules.phoneticRewrites.reduce(
        (key, [pattern, replacement]) => key.replace(pattern, replacement),
        stem
      ),
    isLocationPreposition: word => locationPrepositions.has(word.text),
    isNegation: word => negations.has(word.text),
    listRemedies: firstWord => remediesByFirstStem.get(firstWord.stem) ?? [],
  };
}
