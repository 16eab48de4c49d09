export const SEARCH_QUERIES = {
  exposure: { en: 'bleach in my eyes', ru: 'хлорка попала в глаза' },
  hazardRemedy: { en: 'cleaned cat urine with bleach', ru: 'кошачью мочу замыла белизной' },
};
