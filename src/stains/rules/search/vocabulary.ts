import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { Product } from '@/stains/interfaces/product.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { Lexicon, Word } from './lexicon';
import { tokenizeText } from './tokenize-text';
import { addWord, type WordTrees } from './word-trees';

/** One title or alias. */
export interface StainName {
  stain: StainEntry;
  /** 0 for the first entry of a cause. A lower index means a more common stain. */
  indexInCause: number;
  isTitle: boolean;
  /** In the order of the text, without stop words. */
  terms: Term[];
}

export interface ProductName {
  product: Product;
  terms: Term[];
}

/** A distinct word of the titles and aliases, with the names that contain it. */
export interface Term extends Word {
  names: StainName[];
  productNames: ProductName[];
}

/** The inverted index. */
export interface Vocabulary {
  stainsById: Map<string, StainEntry>;
  stainCountsByCause: Map<CauseCode, number>;
  termsByText: Map<string, Term>;
  termsByStem: Map<string, Term[]>;
  termsByPhoneticKey: Map<string, Term[]>;
  termTrees: WordTrees<Term>;
}

export function createVocabulary(): Vocabulary {
  return {
    stainsById: new Map(),
    stainCountsByCause: new Map(),
    termsByText: new Map(),
    termsByStem: new Map(),
    termsByPhoneticKey: new Map(),
    termTrees: new Map(),
  };
}

function addToGroup(groups: Map<string, Term[]>, key: string, term: Term): void {
  groups.set(key, [...(groups.get(key) ?? []), term]);
}

function addTerm(vocabulary: Vocabulary, token: string, lexicon: Lexicon): Term {
  const { text, stem, role } = lexicon.analyzeToken(token);
  const term: Term = { text, stem, role, names: [], productNames: [] };
  vocabulary.termsByText.set(text, term);
  addToGroup(vocabulary.termsByStem, stem, term);
  addToGroup(vocabulary.termsByPhoneticKey, lexicon.getPhoneticKey(stem), term);
  addWord(vocabulary.termTrees, text, term);
  return term;
}

function addTerms(vocabulary: Vocabulary, text: string, lexicon: Lexicon): Term[] {
  return tokenizeText(text)
    .filter(token => !lexicon.isStopWord(token))
    .map(token => vocabulary.termsByText.get(token) ?? addTerm(vocabulary, token, lexicon));
}

/** Products share the terms of stains, so the name of one is never corrected to the other. */
export function addProduct(vocabulary: Vocabulary, product: Product, lexicon: Lexicon): void {
  for (const text of [product.titles[lexicon.language], ...product.aliases[lexicon.language]]) {
    const name = { product, terms: addTerms(vocabulary, text, lexicon) };
    name.terms.forEach(term => term.productNames.push(name));
  }
}

/** Indexes the title and aliases of stain in the language of lexicon. */
export function addStain(vocabulary: Vocabulary, stain: StainEntry, lexicon: Lexicon): void {
  const { language } = lexicon;
  const indexInCause = vocabulary.stainCountsByCause.get(stain.cause) ?? 0;
  vocabulary.stainCountsByCause.set(stain.cause, indexInCause + 1);
  vocabulary.stainsById.set(stain.id, stain);

  [stain.titles[language], ...stain.aliases[language]].forEach((text, textIndex) => {
    const terms = addTerms(vocabulary, text, lexicon);
    const name = { stain, indexInCause, isTitle: textIndex === 0, terms };
    terms.forEach(term => term.names.push(name));
  });
}
