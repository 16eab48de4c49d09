import { stemmer } from '@orama/stemmers/english';
import type { LanguageRules } from './language-rules.interface';

export const ENGLISH_RULES: LanguageRules = {
  stemWord: stemmer,
  stemOverrides: {
    dressing: 'dressing',
    dyed: 'dye',
    fizzing: 'fizzing',
    gas: 'gas',
    icing: 'icing',
    peed: 'pee',
    removal: 'removal',
    spotting: 'spotting',
  },
  adjectiveRewrites: [
    [/i$/, ''], // grassy
    [/(.)\1i$/, '$1'], // muddy
    [/i$/, 'e'], // smoky
  ],
  phoneticRewrites: [
    [/ph/g, 'f'],
    [/k/g, 'c'],
    [/y/g, 'i'],
    [/(.)\1/g, '$1'],
  ],
  stopWords: `
    a about after again all already also am an and any anyone anything are around as at be because
    been before being best but by can cant clean could d did didnt do does doesnt doing ever
    except for from get gets getting got had has have he help her here him his how i if im in into
    is isnt it its ive just may me might much my need never now of ok okay on only onto or our
    over please really remove removed removing rid s safe she should so some somehow something
    still t than that the their them then there these they this those tips to too under very want
    was way we were what whats when where which while who why will with wont would you your`,
  locationPrepositions: 'on onto over down off from',
  negations: 'no not without',
  genericWords: 'stain mark spot patch smudge removal',
  itemWords: `
    apron babygrow backpack bag bathrobe bed bedding bedsheet bib bikini blanket blazer blouse
    boot bra button cap cardigan carpet chair chinos cloth clothes coat collar comforter costume
    couch cover cuff curtain cushion dress dungarees duvet fabric garment glove gown hat hem
    hoodie jacket jeans jersey joggers jumper jumpsuit kit knee knickers lap laundry leg leggings
    lining mat mattress napkin necktie nightgown nightie onesie outfit overalls pajamas panties
    pants parka pillow pillowcase pocket polo pullover pyjamas quilt rag raincoat robe rug runner
    scarf scrubs seat shawl sheet shirt shoe shorts skirt sleeve slipcover sneakers sock sofa suit
    sweater sweatpants sweatshirt swimsuit tablecloth tie tights top towel tracksuit trainers
    trousers tshirt underwear uniform upholstery vest zip zipper`,
  attributeWords: `
    beige black blue bright brown color colour dark gray green grey ivory khaki light maroon navy
    pale pink purple red teal white yellow
    acrylic canvas cashmere chiffon corduroy cotton denim fleece lace leather linen lycra merino
    nylon polyester rayon satin silk spandex suede synthetic velvet viscose wool woolen woollen`,
  circumstanceWords: `
    accident accidentally appear ate baby back bad based bath bathroom beach bench big birthday
    bottle bowl boy boyfriend breakfast broke broken call came car cat change child children
    christmas class cleaned cold come cup dad daughter day deep dinner dog dont door double down
    drawn drew dried drip drop dry dryer easy eat everything everywhere explode fast favorite
    favourite fell fix floor found fresh friend front girl girlfriend go gone good halloween hand
    happen hard heavy home hot household huge husband kid kitchen kitten knock know last leak lean
    leave left lift like little look lunch machine made make mom more morning mum neck new night
    no not notice nursery off office old one out part party pet plate pour product puppy put quick
    ran restaurant rinse rub ruin sat save school set sew shift sit small smear smell soak soft
    son spill spilt splash splatter start stop strong stubborn stuck table take through time today
    toddler treat tried try turn two type up use wall warm wash washer wear wedding week went wet
    wife winter wipe without wore work worn year yesterday`,
  remedies: `
    acetone, alcohol, ammonia, baking soda, bicarb, bleach, cleaner, club soda, cornstarch,
    detergent, dish soap, hair spray, hairspray, hand sanitizer, hydrogen peroxide, ice, iron,
    lemon, lemon juice, nail polish remover, oxiclean, oxygen bleach, peroxide, rubbing alcohol,
    salt, shampoo, shaving cream, soap, soda water, stain remover, talc, toothpaste, vanish,
    vinegar, washing up liquid, water, WD-40`,
  ignoredPhrases: `
    dry cleaner*, drycleaner*, professional cleaner*, specialist cleaner*, the cleaners, my cleaner,
    our cleaner, to the cleaner, to a cleaner, at the cleaner, cleaner* said, cleaner* says,
    cleaner* gave up, cleaner* refused, vacuum cleaner*, steam cleaner*, gas stove*, gas hob*,
    gas cooker*, gas oven*, gas grill*, gas dryer*, petrol blue, petrol green, acid green,
    acid yellow, acid wash*, concrete floor*,
    cement floor*, fell on concrete, fell on the concrete, paw patrol, mickey mouse, minnie mouse,
    easy to, easy way`,
};
