import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';

/** Ordinary clothes and bedding are the default item, so a query does not select them. */
export type SpecialItemCode = Exclude<ItemCode, 'washable'>;

interface ItemNames {
  item: SpecialItemCode;
  /** A phrase list for compilePhrases. A phrase precedes any shorter one that it starts with. */
  phrases: string;
  /** Words that are also recognized with one typo. No common word may be one edit away. */
  typoTargets?: string[];
}

interface ItemPhrases {
  /** Phrases that contain the name of an item but mean a substance or ordinary laundry. */
  exclusions: string;
  items: ItemNames[];
}

function combinePhrases(firstWords: string, secondWords: string): string {
  return firstWords
    .split(', ')
    .flatMap(first => secondWords.split(', ').map(second => `${first} ${second}`))
    .join(', ');
}

const ENGLISH_ITEMS: ItemPhrases = {
  exclusions: `
    carpet beetle*, carpet cleaner*, carpet shampoo, carpet glue, upholstery cleaner*, shoe polish*,
    boot polish*, shoe cream, shoe dye, shoe wax, shoe glue, shoe whitener, mattress protector*,
    mattress cover*, mattress pad*, sofa throw*, couch throw*, seat cover*, seat of,
    toilet seat*, bike seat*, high chair*, car boot, boot cut, bottle cap*, pen cap*, fuel cap*,
    gas cap*, petrol cap*, cap of, cap came, cap sleeve*, cradle cap, waterproof mascara,
    waterproof eye*, waterproof make*, waterproof foundation, waterproof lip*, waterproof sun*,
    waterproof ink, waterproof marker*, waterproof pen*, waterproof glue, waterproof paint,
    teddy coat*, teddy fleece*, teddy jacket*, button down, all down, spil* down, drip* down,
    ran down, run* down, pour* down, dribbl* down, it down, furniture polish*,
    pram wheel*, stroller wheel*, furniture wax, furniture oil, furniture stain, furniture varnish,
    candle wax, barbour shirt*, barbour jumper*`,
  items: [
    {
      item: 'upholstery',
      phrases: `
        sofa bed*, sofa*, soffa, sopha, couch*, cauch, coutch, settee*, loveseat*, love seat*,
        armchair*, arm chair*, chair, chairs, recliner*, ottoman*, sectional, headboard*, pouf*,
        upholster*, furniture, carseat*, car interior, seat belt*, seatbelt*, safety belt*,
        harness*, child seat*, booster seat*, pram, prams, pushchair*, stroller*, buggy, seat, seats`,
      typoTargets: ['upholstery', 'armchair', 'recliner'],
    },
    {
      item: 'carpet',
      phrases: 'carpet*, area rug*, rug, rugs, stair runner*, doormat*, car mat*, floor mat*',
      typoTargets: ['carpet', 'carpets'],
    },
    {
      item: 'mattress',
      phrases: 'memory foam mattress*, foam mattress*, memory foam, mattress*, matres*, futon*',
      typoTargets: ['mattress', 'matress'],
    },
    {
      item: 'waterproof',
      phrases: `
        gore tex, goretex, gortex, waterproof, waterproofs, water proof, raincoat*, rain coat*,
        rain jacket*, ski jacket*, ski pants, ski trousers, ski suit*, snowsuit*, salopettes,
        softshell*, soft shell*, hardshell*, hard shell*, shell jacket*, cagoule*, trench coat*,
        waxed jacket*, waxed coat*, waxed cotton, wax jacket*, barbour*`,
      typoTargets: ['goretex', 'waterproof', 'raincoat'],
    },
    {
      item: 'down',
      phrases: `
        ${combinePhrases('down, feather', 'jacket*, coat*, vest*, gilet*, parka*, fill*')},
        ${combinePhrases('down, feather', 'duvet*, comforter*, quilt*, pillow, pillows')},
        down sleeping bag*, goose down, duck down, puffer*, puffa`,
    },
    {
      item: 'flame_resistant',
      phrases: `
        ${combinePhrases('flame, fire', 'resistant, retardant, retardent, proof')},
        ${combinePhrases(
          'kid*, child*, baby*, toddler*, boys, girls, sons, daughters',
          'pyjama*, pajama*, pijama*, pjs, sleepwear, nightwear, nightie*, nightgown*, nightdress*'
        )},
        fireproof, flameproof, nomex, fr cloth*, fr shirt*, fr coverall*, fr overall*`,
    },
    {
      item: 'shoes',
      phrases: `
        running shoe*, shoe, shoes, sneaker*, sneeker*, trainer, trainers, boot, boots, sandal,
        sandals, slipper, slippers, loafer*, plimsoll*, espadrille*, ugg, uggs, converse, footwear`,
    },
    { item: 'cap', phrases: 'baseball cap*, baseball hat*, trucker hat*, cap, caps, snapback*' },
    {
      item: 'soft_toy',
      phrases: `
        ${combinePhrases('soft, stuffed, cuddly, plush', 'toy*, animal*')},
        teddy bear*, teddy, teddies, plushie*, stuffie*`,
    },
  ],
};

const RUSSIAN_ITEMS: ItemPhrases = {
  exclusions: `
    для обуви, для ковр*, для мебели, для диван*, чех* от диван*, чех* на диван, чех* на матрас,
    покрывал* на диван, плед* на диван, жидк* стул*, стул ребенка, стул малыша, стул грудничка,
    колес* коляски, вощен* бумаг*`,
  items: [
    {
      item: 'upholstery',
      phrases: `
        диван*, кресл*, кресел, автокресл*, обивк*, сиден* авто*, автомобильн* сиден*,
        автомобильн* кресл*, сидень*, сидени*, сидушк*, стуле, стулья*,
        стульев, на стул, со стула, софа, софе, софу, софы, тахт*, кушетк*, пуф, пуфе, пуфик*,
        мягк* мебел*, мебель, мебели, салон* авто*, салон* машины, изголовь*, рем* безопасност*,
        автолюльк*, коляск*, колясок`,
      typoTargets: ['диван', 'диване', 'дивана', 'автокресло', 'автокресле'],
    },
    {
      item: 'carpet',
      phrases: 'ковер, ковр*, кавер, кавр*, палас*',
      typoTargets: ['ковролин', 'ковролине', 'ковролина'],
    },
    {
      item: 'mattress',
      phrases: 'матрас*, матрац*, топпер*',
      typoTargets: ['матрас', 'матрасе', 'матраса'],
    },
    {
      item: 'waterproof',
      phrases: `
        мембран*, gore tex, goretex, гор текс*, гортекс*, горетекс*, дождевик*, непромокаем*,
        водонепроницаем*, водоотталкивающ*, горнолыжн*, софтшел*, вощен*, барбур*, barbour*,
        плащ, плаща, плаще, плащу, плащом, плащи, тренч*`,
      typoTargets: ['мембрана', 'мембране', 'мембранной', 'мембранная'],
    },
    {
      item: 'down',
      phrases: `
        ${combinePhrases('пухов*, перьев*', 'куртк*, пальто, жилет*, одеял*, подушк*, спальник*')},
        пуховик*, пуховичок, пуховичк*, на пуху, пухов* наполнител*`,
      typoTargets: ['пуховик', 'пуховике', 'пуховика'],
    },
    {
      item: 'flame_resistant',
      phrases: `
        огнестойк*, огнеупорн*, огнезащитн*, негорюч*, детск* пижам*, пижам* ребенка,
        детск* ночнушк*, костюм* сварщика, роб* сварщика`,
    },
    {
      item: 'shoes',
      phrases: `
        обувь, обуви, обувью, кроссов*, кросов*, кед, кеды, кедах, ботин*, туфл*, туфел*, сапог*,
        сапож*, тапк*, тапоч*, сандали*, босонож*, мокасин*, угг, угги, уггах, валенк*`,
      typoTargets: ['кроссовки', 'кроссовках', 'кроссовок', 'кросовки', 'кросовках', 'ботинках'],
    },
    { item: 'cap', phrases: 'кепк*, кепок, бейсболк*, бейсболок, бесболк*, фуражк*' },
    {
      item: 'soft_toy',
      phrases: 'мягк* игрушк*, плюшев* игрушк*, плюшев* мишк*, плюшев* медвед*, игрушк*, игрушек',
      typoTargets: ['игрушка', 'игрушке', 'игрушки'],
    },
  ],
};

export const ITEM_PHRASES: Record<Language, ItemPhrases> = { en: ENGLISH_ITEMS, ru: RUSSIAN_ITEMS };
