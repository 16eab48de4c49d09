import { LANGUAGES, type Language, type LocalText } from '@/interfaces/locale.interface';
import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';

/** \b does not match next to Cyrillic letters, so Russian patterns use lookarounds. */
export type LocalPattern = Record<Language, RegExp>;

const AGENT_PATTERNS: Record<CleaningAgent, LocalPattern> = {
  dish_soap: { en: /dish soap|washing-up liquid/i, ru: /для (мытья )?посуды/i },
  laundry_detergent: {
    en: /(?<!enzyme |enzyme liquid )(liquid|laundry) detergent/i,
    ru: /гел\S* для стирки(?! с энзим| шерсти)/i,
  },
  enzyme_detergent: { en: /enzyme (\S+ )?detergent/i, ru: /с энзимами/i },
  wool_wash: { en: /wool (and silk )?wash/i, ru: /(гел|средств)\S* для (стирки )?шерсти/i },
  washing_powder: { en: /washing powder/i, ru: /стиральн\S* порош/i },
  down_wash: { en: /down wash/i, ru: /средств\S* для пуха/i },
  prewash_remover: { en: /pre-wash/i, ru: /пятновыводител/i },
  enzyme_cleaner: { en: /enzyme cleaner/i, ru: /энзимн\S* очистител/i },
  carpet_cleaner: { en: /(carpet|upholstery) cleaner/i, ru: /средств\S* для (ковров|обивки)/i },
  bar_soap: { en: /(bar|laundry) soap|bar of .*soap/i, ru: /(хозяйственн|кусков|туалетн)\S* мыл/i },
  vinegar: { en: /vinegar/i, ru: /уксус/i },
  citric_acid: { en: /citric|lemon/i, ru: /лимонн/i },
  baking_soda: {
    en: /(?<!dry )baking soda/i,
    ru: /(?<![а-яё]|сух\S* (пищев\S* )?)сод(а|ы|у|е|ой)(?![а-яё])/i,
  },
  oxygen_bleach: { en: /oxygen bleach/i, ru: /кислородн\S* отбеливател/i },
  peroxide: { en: /peroxide/i, ru: /перекис/i },
  alcohol: { en: /alcohol/i, ru: /спирт/i },
  acetone: { en: /acetone/i, ru: /ацетон/i },
  glycerin: { en: /glycerin/i, ru: /глицерин/i },
  absorbent: {
    en: /(corn|potato |with )starch|cornflour|talc/i,
    ru: /крахмал|тальк/i,
  },
  dry_baking_soda: {
    en: /dry baking soda/i,
    ru: /сух\S* (пищев\S* )?сод/i,
  },
  ice: { en: /\bice\b/i, ru: /(?<![а-яё])(лёд|льд)/i },
};

const NEGATION_PATTERN: LocalPattern = {
  en: /\b(no|not|nothing|cannot|never|without|avoid|away)\b|n[’']t\b/i,
  ru: /(?<![а-яё])(не|ни|нет|без|нельзя|никогда|никак\S+|вдали|подальше)(?![а-яё])/i,
};

const DURATION_UNITS = [
  { seconds: 1, pattern: /(\d+)\s(?:second|секунд)/gi },
  { seconds: 60, pattern: /(\d+)\s(?:min|мин)/gi },
  { seconds: 3600, pattern: /(\d+)\s(?:hour|час(?!т))/gi },
];

export function matchesAnyLanguage(text: LocalText, pattern: LocalPattern): boolean {
  return LANGUAGES.some(language => pattern[language].test(text[language]));
}

export function listNamedAgents(text: LocalText, language: Language): CleaningAgent[] {
  return CLEANING_AGENTS.filter(agent => AGENT_PATTERNS[agent][language].test(text[language]));
}

export function namesAnyAgent(text: LocalText): boolean {
  return LANGUAGES.some(language => listNamedAgents(text, language).length > 0);
}

export function listDurationsInSeconds(text: string): number[] {
  return DURATION_UNITS.flatMap(({ seconds, pattern }) =>
    Array.from(text.matchAll(pattern), match => Number(match[1]) * seconds)
  );
}

export function listTemperaturesInCelsius(text: LocalText): number[] {
  return Array.from(`${text.en} ${text.ru}`.matchAll(/(\d+)\s?°[CС]/g), match => Number(match[1]));
}

/** Returns the sentences of text that contain no negation. */
export function listAffirmativeSentences(text: LocalText, language: Language): string[] {
  return text[language]
    .split(/[.!?;]\s|\n/)
    .filter(sentence => !NEGATION_PATTERN[language].test(sentence));
}

/** True when pattern matches a sentence without a negation, in either language. */
export function affirmsPattern(text: LocalText, pattern: LocalPattern): boolean {
  return LANGUAGES.some(language =>
    listAffirmativeSentences(text, language).some(sentence => pattern[language].test(sentence))
  );
}
