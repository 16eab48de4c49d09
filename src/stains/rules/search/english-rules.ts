import { stemmer } from '@orama/stemmers/english';
import type { LanguageRules } from './language-rules.interface';

export const ENGLISH_RULES: LanguageRules = {
  stemWord: stemmer,
  stemOverrides: { dressing: 'dressing', dyed: 'dye', gas: 'gas', icing: 'icing', peed: 'pee' },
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
    a about after again all already also am an and any are around as at be because been before
    being best but by can cant could d did didnt do does doesnt doing for from get gets getting
    got had has have he help her here him his how i if im in into is isnt it its ive just me my
    need of ok okay on onto or our over please really removal remove removed removing rid s safe
    she should so some still t than that the their them then there these they this those through
    tips to too under very want was way we were what whats when where which while who why will with
    without wont would you your`,
  locationPrepositions: 'on onto over down off',
  genericWords: 'stain mark spot patch smudge',
  itemWords: `
    apron babygrow backpack bag bathrobe bed bedding bedsheet bib bikini blanket blazer blouse boot
    bra cap cardigan carpet chair chinos cloth clothes coat collar comforter costume couch cover
    cuff curtain cushion dress dungarees duvet fabric garment glove gown hat hem hoodie jacket
    jeans jersey joggers jumper jumpsuit kit knee knickers lap laundry leggings mat mattress napkin
    nightie onesie outfit overalls pajamas panties pants parka pillow pillowcase pocket polo
    pullover pyjamas quilt rag raincoat robe rug runner scarf scrubs seat sheet shirt shoe shorts
    skirt sleeve slipcover sneakers sock sofa suit sweater sweatpants sweatshirt swimsuit
    tablecloth tie tights top towel tracksuit trainers trousers tshirt underwear uniform
    upholstery vest`,
  attributeWords: `
    beige black blue bright brown color colour dark gray green grey ivory khaki light maroon navy
    pale pink purple red teal white yellow
    acrylic canvas cashmere chiffon corduroy cotton denim fleece lace leather linen lycra merino
    nylon polyester rayon satin silk spandex suede synthetic velvet viscose wool woolen woollen`,
  circumstanceWords: `
    accident accidentally appear ate broke broken came clean come drawn drew dried drip drop dry
    eat explode fell fix found go gone happen knock know lean leak leave left lift look made make
    notice pour put ran rinse rub ruin sat save shift sit smear smell soak spill spilt splash
    splatter stuck take treat tried try turn use wash wear went wipe work wore
    baby boy boyfriend child children dad daughter friend girl girlfriend husband kid mom mum son
    toddler wife
    bathroom breakfast dinner dryer floor home kitchen lunch machine office party restaurant
    school table wall washer wedding
    back big cold day dont down everything everywhere fast favorite favourite fresh front hot huge
    last like little morning new night no not off old out quick set small stubborn today up warm
    week wet year yesterday`,
  remedies: `
    acetone, alcohol, ammonia, baking soda, bicarb, bleach, club soda, cornstarch, detergent,
    dish soap, hair spray, hairspray, hand sanitizer, hydrogen peroxide, ice, iron, lemon,
    lemon juice, nail polish remover, oxiclean, peroxide, rubbing alcohol, salt, shampoo,
    shaving cream, soap, soda water, stain remover, talc, toothpaste, vanish, vinegar,
    washing up liquid, water`,
};
