import SearchableMap from 'minisearch/SearchableMap';
import type { Language } from '@/interfaces/locale.interface';
import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { Lexicon, Word } from './lexicon';
import { tokenizeText } from './tokenize-text';

/** One title or alias. */
export interface StainName {
  stain: StainEntry;
  /** 0 for the first entry of a cause. A lower index means a more common stain. */
  indexInCause: number;
  isTitle: boolean;
  /** In the order of the text, without stop words. */
  terms: Term[];
}

/** A distinct word of the titles and aliases, with the names that contain it. */
export interface Term extends Word {
  names: StainName[];
}

/** The inverted index. */
export interface Vocabulary {
  /** MiniSearch's radix tree, which provides prefix and edit-distance lookup. */
  termsByText: SearchableMap<Term>;
  termsByStem: Map<string, Term[]>;
  termsByPhoneticKey: Map<string, Term[]>;
}

function collectTerms(stains: StainEntry[], language: Language, lexicon: Lexicon): Term[] {
  const termsByToken = new Map<string, Term>();
  const stainCountsByCause = new Map<CauseCode, number>();

  function getOrCreateTerm(token: string): Term {
    let term = termsByToken.get(token);
    if (!term) {
      const { text, stem, role } = lexicon.analyzeToken(token);
      term = { text, stem, role, names: [] };
      termsByToken.set(token, term);
    }
    return term;
  }

  for (const stain of stains) {
    const indexInCause = stainCountsByCause.get(stain.cause) ?? 0;
    stainCountsByCause.set(stain.cause, indexInCause + 1);

    [stain.titles[language], ...stain.aliases[language]].forEach((text, textIndex) => {
      const terms = tokenizeText(text)
        .map(getOrCreateTerm)
        .filter(term => term.role !== 'stop');
      const name = { stain, indexInCause, isTitle: textIndex === 0, terms };
      terms.forEach(term => term.names.push(name));
    });
  }
  return [...termsByToken.values()].filter(term => term.names.length > 0);
}

function groupTerms(terms: Term[], getKey: (term: Term) => string): Map<string, Term[]> {
  const groups = new Map<string, Term[]>();
  for (const term of terms) {
    const key = getKey(term);
    const group = groups.get(key);
    if (group) {
      group.push(term);
    } else {
      groups.set(key, [term]);
    }
  }
  return groups;
}

export function createVocabulary(
  stains: StainEntry[],
  language: Language,
  lexicon: Lexicon
): Vocabulary {
  const terms = collectTerms(stains, language, lexicon);
  return {
    termsByText: SearchableMap.from(terms.map(term => [term.text, term])),
    termsByStem: groupTerms(terms, term => term.stem),
    termsByPhoneticKey: groupTerms(terms, term => lexicon.getPhoneticKey(term.stem)),
  };
}
