const DECOMPOSED_SHORT_I = /и\u0306/g;
const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const TOKEN = /[a-zа-я]+|\d+/g;

/** Returns lower-case words and numbers. Diacritics are removed (ё → е, é → e), except in й. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(DECOMPOSED_SHORT_I, 'й')
    .replace(DIACRITICS_AND_APOSTROPHES, '');
  return normalizedText.match(TOKEN) ?? [];
}
