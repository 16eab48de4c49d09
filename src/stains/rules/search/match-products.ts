import type { Product } from '@/stains/interfaces/product.interface';
import type { QueryWord } from './parse-query';
import type { ProductName, Term } from './vocabulary';

const MAX_PRODUCT_COUNT = 3;

export interface ProductMatches {
  /** Best match first. Empty when the query also names a stain that is not a remedy. */
  products: Product[];
  /** The query is a whole name of the first of products, and nothing else. */
  isProductName: boolean;
}

function hasWord(name: ProductName, word: QueryWord): boolean {
  return word.termMatches.some(({ term }) => name.terms.includes(term));
}

function spellsTerm(word: QueryWord, term: Term): boolean {
  return word.termMatches.some(match => match.term === term && match.kind !== 'prefix');
}

function countSubstances({ terms }: ProductName): number {
  return terms.filter(({ role }) => role === 'substance').length;
}

/** Finds a whole name among other words ("vinegar on silk"), or a part of one alone ("oxyg"). */
export function matchProducts(queryWords: QueryWord[], stainWords: QueryWord[]): ProductMatches {
  const words = queryWords.filter(word => !word.isFragment);
  const names = words
    .flatMap(word => word.termMatches)
    .flatMap(({ term }) => term.productNames)
    .filter(name => stainWords.every(word => hasWord(name, word)));

  const wholeNames = names
    .filter(name => name.terms.every(term => queryWords.some(word => spellsTerm(word, term))))
    .sort(
      (first, second) =>
        countSubstances(second) - countSubstances(first) || first.terms.length - second.terms.length
    );
  const namesWithEveryWord = names.filter(name =>
    queryWords.every(word => word.role === 'stop' || hasWord(name, word))
  );
  const exactNames = wholeNames.filter(name => namesWithEveryWord.includes(name));
  const products = [...exactNames, ...wholeNames, ...namesWithEveryWord].map(name => name.product);
  return {
    products: [...new Set(products)].slice(0, MAX_PRODUCT_COUNT),
    isProductName: exactNames.length > 0,
  };
}
