import { stemmer } from '@orama/stemmers/english';
import type { LanguageRules } from './language-rules.interface';

export const ENGLISH_RULES: LanguageRules = {
  stemWord: stemmer,
  stemOverrides: {
    condition: 'condition',
    crisps: 'crisps',
    cycle: 'cycle',
    cycles: 'cycle',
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
    a about across actually after again against all almost along already also although always am
    an and another any anymore anyone anything are arent around as at away be became because
    become becomes been before behind being best between both but by can cant clean could couldnt
    d did didnt do does doesnt doing during each either enough even ever every except for from get
    gets getting got had has hasnt have havent he help her here heres him his how however i if im
    in instead into is isnt it its itself ive just less lets many may maybe me might mine most
    much must my myself nearly need never nothing now of often ok okay on once only onto or our
    over own please probably quite rather really remove removed removing rid s safe same several
    she should shouldnt since so some somehow someone something sometimes soon still such t than
    thanks that thats the their them then there theres these they theyre this those though tips to
    too under unless until usually very want was wasnt way we were weve what whats when where
    whether which while who why will with within wont would wouldnt yet you youll your youre
    yourself youve`,
  locationPrepositions: 'on onto over down off from',
  negations: 'no not without',
  genericWords: `
    blemish blotch mark patch removal smudge splotch spot stain`,
  itemWords: `
    apparel apron babygrow backpack bag bathrobe bed bedding bedsheet bib bikini blanket blazer
    blouse boot bra buggy button cap cardigan carpet chair chinos cloth clothes coat collar
    comforter costume couch cover cuff curtain cushion dress dungarees duvet fabric furniture
    garment glove gown harness hat hem hoodie item jacket jeans jersey joggers jumper jumpsuit kit
    knee knickers lap laundry leg leggings lining mat material mattress napkin necktie nightgown
    nightie onesie outfit overalls pajamas panties pants parka pillow pillowcase pocket polo
    pullover pushchair pyjamas quilt rag raincoat robe rug runner scarf scrubs seat seatbelt shawl
    sheet shirt shoe shorts skirt sleeve slipcover sneakers sock sofa suit sweater sweatpants
    sweatshirt swimsuit tablecloth tee textile tie tights top towel tracksuit trainers trousers
    tshirt underwear uniform upholstery vest washcloth zip zipper`,
  attributeWords: `
    beige black blue bright brown color colour dark gray green grey ivory khaki light maroon navy
    pale pink purple red teal white yellow
    acrylic canvas cashmere chiffon corduroy cotton denim fleece lace leather linen lycra merino
    nylon polyester rayon satin silk spandex suede synthetic velvet viscose wool woolen woollen
    mink`,
  circumstanceWords: `
    accident accidentally appear ate baby back bad based bath bathroom beach bench big birthday
    bottle bowl boy boyfriend breakfast broke broken call came car cat change child children
    christmas class cleaned cold come cup dad daughter day deep dinner dog dont door double down
    drawn drew dried drip drop dry dryer easy eat everything everywhere explode fast favorite
    favourite fell fix floor found fresh friend front girl girlfriend go gone good halloween hand
    happen hard heavy home hot household huge husband kid kitchen kitten knock know last leak lean
    leave left lift like little look lunch machine made make mom more morning mum neck new night
    no not notice nursery odor odour off office old one out part party pet plate pour product
    puppy put quick ran reek restaurant rinse rub ruin sat save school set sew shift sit small
    smear smell smelly soak soft son spill spilt spin splash splatter start stench stink stinky
    stop strong stubborn stuck table take through time today toddler treat tried try turn two type
    up use wall warm wash washer wear wedding week went wet wife winter wipe without wore work
    worn year yesterday`,
  fillerWords: `
    able actual add advice annoying answer area avoid awful banish beat better blog bottom bought
    brand bring buy care case cause cheap chest clever common complete condition cool culprit cure
    deal delicate different disaster discover diy easily effective eliminate entire essential
    expert fact fail family feel fight find fine forgot form full fun gentle give great gross
    guide hack handle hold homemade horrible hour idea important instantly issue keep kept kind
    late later layer life live long lot lovely mean method mild minute mishap miss mistake month
    move nasty natural nice normal original pair pass perfect pesky pile point possible post
    prevent pristine problem proper proven push question quickly reason recently regular remedy
    rescue rest restore result revive ride room rule safely said science secret see seem seen
    shade show side simple solve sort stand stay step stray stuff suddenly tackle tell terrible
    thing think thought tough treatment trick ugly ultimate understand unpleasant unsightly
    unwanted wonder worst`,
  remedies: `
    acetone, alcohol, ammonia, baking soda, bicarb, bleach, cleaner, club soda, cornstarch,
    detergent, dish soap, hair spray, hairspray, hand sanitizer, hydrogen peroxide, ice, iron,
    lemon, lemon juice, nail polish remover, oxiclean, oxygen bleach, peroxide, rubbing alcohol,
    salt, shampoo, shaving cream, soap, soda water, stain remover, talc, toothpaste, vanish,
    vinegar, washing up liquid, water, WD-40`,
  ignoredPhrases: `
    dry cleaner*, drycleaner*, professional cleaner*, specialist cleaner*, the cleaners,
    my cleaner, our cleaner, to the cleaner, to a cleaner, at the cleaner, cleaner* said,
    cleaner* says, cleaner* gave up, cleaner* refused, vacuum cleaner*, steam cleaner*, gas stove*,
    gas hob*, gas cooker*, gas oven*, gas grill*, gas dryer*, petrol blue, petrol green,
    acid green, acid yellow, acid wash*, concrete floor*, cement floor*, fell on concrete,
    fell on the concrete, paw patrol, mickey mouse, minnie mouse, easy to, easy way,
    without using bleach, without using chlorine bleach, instead of bleach, bleach alternative*,
    without chemicals, without harsh chemicals, snow white, steam clean*, cream colo*, wine colo*,
    rust colo*, coffee colo*, coffee table*, lighter patch*, lighter spot*, lighter area*,
    lighter colo*, lighter shade*, lighter cloth*, lighter fabric*, went lighter, turned lighter`,
};
