export const SEARCH_QUERIES = {
  bleach: { en: 'bleach', ru: 'отбеливатель' },
  bloodOnMattress: { en: 'blood on mattress', ru: 'кровь на матрасе' },
  exposure: { en: 'bleach in my eyes', ru: 'хлорка попала в глаза' },
  hazardRemedy: { en: 'cleaned cat urine with bleach', ru: 'кошачью мочу замыла белизной' },
  wineOnWoolRug: { en: 'red wine on wool rug', ru: 'красное вино на шерстяном ковре' },
};
