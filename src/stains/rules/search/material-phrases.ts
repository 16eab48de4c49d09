import type { Language } from '@/interfaces/locale.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';

/** Phrases that contain the name of a fabric but mean a stain, a product or a tool. */
export const MATERIAL_EXCLUSIONS: Record<Language, string> = {
  en: `
    leather dye*, leather polish*, leather conditioner*, leather cream, leather transfer*,
    fruit leather, suede dye*, cotton candy, cotton wool, cotton ball*, cotton bud*, cotton pad*,
    cotton swab*, steel wool, wire wool, glass wool, mineral wool, rock wool, wool wash,
    wool detergent*, wool shampoo, wool and silk wash, silk detergent*, silk screen*, silk paint,
    silk emulsion, bed linen, table linen, linen closet, linen cupboard, denim dye*, denim transfer*,
    jeans dye*, jeans rub*, jeans turn*, jeans bled, jeans bleed*, jeans stained, jeans left,
    from new jeans, blue from jeans, blue from * jeans, blue * from jeans, blue * from * jeans,
    dye from jeans, dye from * jeans, dye from leather, dye from * leather, faux fur, fake fur,
    faux mink, mink blanket*, cat fur, dog fur, pet fur`,
  ru: `
    для кожи, для замши, для шелка, от джинс*, от * джинсов, джинс* краск*, джинсы крас*,
    джинсы покрасил*, джинсы окрасил*, покрасили джинсы, от кожан*, от замш*, льнян* масл*,
    масл* льн*, сем* льна, искусственн* шуб*, искусственн* мех*, шуб* из искусственн* мех*,
    шуб* из экомех*, от шубы, от мех*, салат* шуб*, мех от, кошач* мех*, собач* мех*`,
};

/**
 * Each text is a phrase list for compilePhrases. The fabric that tolerates the least comes first,
 * so that it decides for a blend.
 */
export const MATERIAL_PHRASES: ({ material: MaterialChoice } & Record<Language, string>)[] = [
  {
    material: 'fur',
    en: `
      fur coat*, fur jacket*, fur hat, fur collar*, fur stole*, fur trim*, fur hood, fur gilet*,
      fur vest*, fur lining, fur rug*, fur throw*, fur scarf, real fur, fox fur, on fur, on * fur,
      from fur, out of fur, mink`,
    ru: `
      шуба, шубы, шубе, шубу, шубк*, полушуб*, мех, меха, мехе, меху, мехов*, на норке, из норки,
      с норки, норков*, мутон*, песц*, каракулев*`,
  },
  {
    material: 'suede',
    en: 'suede, nubuck, sheepskin, ugg, uggs',
    ru: 'замш*, нубук*, дубленк*, овчин*, угг, угги, уггах',
  },
  {
    material: 'leather',
    en: 'leather, leatherette',
    ru: 'кожан*, из кожи, из * кожи, на коже, с кожи, экокож*, кожзам*',
  },
  { material: 'jute', en: 'jute, sisal, seagrass', ru: 'джут*, сизал*' },
  {
    material: 'silk',
    en: 'silk',
    ru: 'шелк, шелка, шелке, шелку, шелковы*, шелково*, шелковая, шелковую',
  },
  {
    material: 'wool',
    en: 'wool, woolen*, woollen*, woolly, lambswool, cashmere, merino, mohair, angora, alpaca',
    ru: 'шерстян*, на шерсти, из шерсти, с шерсти, кашемир*, меринос*, мохер*, ангор*, альпак*',
  },
  { material: 'viscose', en: 'viscose, rayon', ru: 'вискоз*' },
  { material: 'nylon', en: 'nylon, polyamide', ru: 'нейлон*, капрон*, полиамид*' },
  { material: 'linen', en: 'linen', ru: 'лен, льна, льне, льнян*' },
  {
    material: 'polycotton',
    en: 'polycotton, poly cotton, cotton polyester, polyester cotton',
    ru: 'поликоттон*',
  },
  { material: 'polyester', en: 'polyester', ru: 'полиэстер*, полиэстр*' },
  { material: 'denim', en: 'denim, jeans', ru: 'джинс*, деним*' },
  { material: 'cotton', en: 'cotton', ru: 'хлопок, хлопк*, хлопчат*' },
];
