import { groupPhrases } from './phrase-list';
import type { SymptomPhrases } from './symptom-phrases.interface';

const MARK = groupPhrases(`
  stain*, mark, marks, marking*, spot*, patch*, smudg*, streak*, splotch*, blotch*, line, lines,
  smear*, ring, rings, dot, dots, speck*, fleck*, flake*, residue*, film, deposit*, area, areas,
  stuff, gunk, bits, discolo*`);
const GARMENT = groupPhrases(`
  cloth*, laundry, garment*, whites, shirt*, t shirt*, tshirt*, top, tops, blouse*, dress, dresses,
  sock*, underwear, bra, bras, jeans, pants, trousers, sweater*, jumper*, hoodie*, jacket*, coat*,
  suit, hat, hats, shoe*, sneaker*, collar*, bed, bedding, sheet*, pillow*, blanket*, towel*,
  curtain*, fabric*, linen*, fleece, silk, wool, cashmere, suede, leather`);
/** Follows a colour, to exclude the colour that the garment always had: "yellow dress". */
const NOT_BEFORE_GARMENT = `(?! ${GARMENT} )`;
const BECOME_VERB = groupPhrases(`
  turn*, went, gone, go, goes, going, becom*, became, get, gets, getting, got, came out, come out,
  comes out, coming out, look*, now, dyed, stained, tinted, tinged, ended up`);
/** What precedes a new colour: "went pink", "turned my white top pink", "why is my pillow yellow". */
const BECOME = groupPhrases(`
  ${BECOME_VERB}, ${BECOME_VERB} ${groupPhrases('a, a bit, a little, all, slightly, light, pale')},
  turn* *, turn* * *, turn* * * *, ${GARMENT}, ${GARMENT} ${groupPhrases('is, are, so, all')}`);
const TINT = groupPhrases('tint*, tinge*, hue, cast, shade, tone');
const DYE_COLOR = groupPhrases(
  'pink*, blue, bluish, blueish, green*, purpl*, red, lilac, lavender'
);
const RUST_COLOR = groupPhrases('orange, orangey, brown*, reddish, rust colo*, tan');
const OILY = groupPhrases('oil, oily, grease, greasy, waxy, oil like, grease like, oily looking');
const GREY = groupPhrases('grey, gray, greys, grays');
const COLOR = groupPhrases('color, colors, colour, colours, dye, dyes');
const RESTORE = groupPhrases('restor*, reviv*, bring* back, brighten*, refresh*, renew*');
const CLEAN = groupPhrases('to clean, i clean, you clean, cleaning, spot clean, to wash');
const PET = groupPhrases('pet, pets, cat, cats, dog, dogs, pupp*, kitten*, animal');

export const ENGLISH_SYMPTOMS: SymptomPhrases = {
  smell: `
    smell*, smelt, stink*, stank, stunk, odor*, odour*, malodo*, stench*, reek*, funk*, pong*,
    whiff*, musty, mustiness, fusty, stale, sour scent, mildewy, deodoriz*, deodoris*, freshen*,
    permastink, mothball*, not fresh, wet laundry, wet cloth* in, thrift*, scent out, scents,
    fragrance out, rancid, air out, airing, left wet, wet * too long, sit too long, sat too long,
    wet towel*, damp ${GARMENT}, left in the wash*, washer overnight, machine overnight`,
  stiffness: `
    stiff*, crunchy, scratchy, rough, crispy, cardboard, soften, soft again, fluffy, absorben*,
    absorbing, ${BECOME_VERB} hard, are hard, hard towel*, strip, stripping, absorb, softness,
    softer, towels soft, hard water`,
  whitening: `
    whiten, whitens, whitening, whiter, whitest, whiteness, white again, whites white,
    whites bright, ${RESTORE} white*, ${RESTORE} * white*, white ${GARMENT} white,
    white ${GARMENT} bright, back to white, bright whites, no longer white, not white,
    not as white, wash* whites, sparkling white, bleach whites, stay* white, keep* white,
    keep* * white, keep* * * white, crisp white, snow white, bright white, pristine white,
    brilliant white, brighten*, wash* white ${GARMENT}, clean white ${GARMENT}, whites look*,
    whites clean, to bleach white*, to bleach * white*, keep* whites, keep* * whites,
    ${RESTORE} * * white*`,
  yellowing: `
    yellowed, yellowing, yellowish, yellowy, yellowness, yellows, ${BECOME} yellow, yellow ${MARK},
    yellow ${TINT}, yellow * * ${MARK}, yellow * ${MARK}, are yellow, is yellow, yellow out,
    yellow from, oxidation, oxidi*ed, with age, yellow after, yellow over, yellow in, to yellow,
    and yellow, yellow and, or yellow, yellow or, unyellow*, yellow ${GARMENT} white,
    yellow ${groupPhrases('pillow*, sheet*, collar*, mattress*')}, discolo* white*,
    discolo* * white*, discolo* * * white*`,
  greying: `
    greying, graying, greyed, grayed, greyish, grayish, greyness, grayness, dingy, dinginess,
    dull*, drab, grubby, ${BECOME} ${GREY}, ${GREY} ${TINT}, are ${GREY}, is ${GREY},
    ${GREY} whites, laundry stripping, strip wash*, ${GREY} after, ${GREY} over time, still dirty,
    the ${GREY} out, ${GREY} out, ${GREY} colo* white*, ${GREY} white ${GARMENT}, ${GREY} laundry,
    whites fad*, faded whites, lust*, brightness, or ${GREY}, come clean, coming clean,
    com* out clean, ${GREY} or, not getting clean`,
  fading: `
    fade, fades, faded, fading, washed out look*, look* washed out, los* ${COLOR}, los* * ${COLOR},
    ${COLOR} loss, ${RESTORE} ${COLOR}, ${RESTORE} * ${COLOR}, ${RESTORE} * * ${COLOR},
    ${RESTORE} black, ${COLOR} back, black again, vibran*, sun bleach*, bleached by the sun,
    ${COLOR} out, ${COLOR} wash* out, keep* black*, keep* dark*, ${COLOR} bright,
    brighten ${COLOR}, bleached out, lightened, re dye*, redye*, not as black, not as bright,
    not as dark, stay* black, stay* dark, muted`,
  dyeRun: `
    bled, bleed, bleeds,
    ${COLOR} ${groupPhrases('run*, ran, bleeding, transfer*, rub*, catcher*')},
    ${COLOR} * ${groupPhrases('run, ran, bleeding, transferred, mix*')}, bleeding ${COLOR},
    from bleeding, bleeding on*, bleeding into, ${DYE_COLOR} ${TINT}, ${TINT} of ${DYE_COLOR},
    accidentally dyed, got dyed, dyed my, chang* ${COLOR}, rub* off on*, red sock, colorfast*,
    colourfast*, picked up ${COLOR}, ${COLOR} stain*, whites with, jeans stain* *, denim stain* *,
    jeans bleeding, are bleeding, stop bleeding, ${COLOR} com* off, ${COLOR} came off,
    ${COLOR} leak*, set ${COLOR}, set the ${COLOR}, came out * ${DYE_COLOR}, from other cloth*,
    ${COLOR} chang*, in with * whites, in with * * whites, mix* ${COLOR}, white* * with ${COLOR},
    with colored, with coloured, ${BECOME} ${DYE_COLOR}(?! ${MARK} ), with whites, with * whites`,
  hair: `
    fur, furs, hairs, hairy, ${PET} hair, hair off, hair from, hair out, hair on, hair in, of hair,
    hair all, hair stuck, hair stick*, moult*, molting, dander, hair * laundry, hair and lint,
    lint and hair, human hair`,
  lint: `
    lint, linty, fluff, fuzz, fuzzies, shed, sheds, shedding, white bits, loose fibers,
    loose fibres`,
  pilling: `
    pilling, pilled, pilly, depill*, de pill*, bobbl*, ${GARMENT} pill, pills on, pills from,
    pills off, ${GARMENT} pills, balls of, balling, ${BECOME_VERB} fuzzy,
    ${groupPhrases('little, small, tiny, fuzz*, lint, fluff, fiber, fibre')} balls, to pill,
    with pills, fuzziness, fuzzing, defuzz*, piling, nubs, nubby, fabric shaver*`,
  shrinkage: `
    shrink*, shrank, shrunk*, unshrink*, too small, smaller, too tight, felted, original size,
    stretch* back, stretch* * back`,
  holes: 'hole, holes, pinhole*, threadbare, fray*, worn through',
  shine: 'shiny, shine, sheen, glossy',
  soiling: `
    ${MARK}, dirt*, grim*, soil*, filthy, mess, messes, accident, accidents, scum*, dusty,
    not clean, buildup, build up, crud, crust*, burn*, damage*, scuff*`,
  cleaning: `
    ${CLEAN} ${GARMENT}, ${CLEAN} * ${GARMENT}, ${CLEAN} a * ${GARMENT}, ${GARMENT} cleaning`,
  whiteMarks: `
    ${groupPhrases('white, whitish, chalky, powdery, soap, soapy, detergent')} ${MARK},
    white powder*, white dust, soap scum, undissolved, not dissolv*, detergent build*, soap build*,
    residue on, residue from, too much detergent, too much soap, suds, chalky, powdery, white cast,
    white coating, white substance`,
  paleMarks: `
    ${groupPhrases('light, lighter, pale, faded, bleached, bleach like, discolo*')} ${MARK},
    discolo*, like bleach`,
  darkMarks: `${groupPhrases(`black*, dark, darker, greyish, grayish, ${GREY}`)} ${MARK}`,
  specks: `
    ${groupPhrases(`black, dark, green, ${GREY}`)} ${groupPhrases('dot, dots, speck*, spots')},
    pinprick*, fuzzy ${MARK}`,
  rustMarks: `
    ${RUST_COLOR} ${MARK}, ${RUST_COLOR} ${TINT}, ${BECOME} ${RUST_COLOR},
    ${RUST_COLOR} ${GARMENT} ${MARK}`,
  colorMarks: `${DYE_COLOR} ${MARK}, colored ${MARK}, coloured ${MARK}, ${DYE_COLOR} shadow*`,
  oilyMarks: `${OILY} ${MARK}`,
  towels: 'towel*, washcloth*, flannels, dishcloth*, dishtowel*, bathrobe*',
  sportswear: `
    sport*, gym, workout*, work out, activewear, athletic*, exercis*, running, cycling, yoga,
    legging*, wicking, synthetic*, polyester, lycra, spandex, jersey*, hockey, sock*, shoe*,
    sneaker*, trainers, boots`,
  bedding: 'sheet*, bedsheet*, pillow*, bedding, mattress*, duvet*',
  underarms: 'armpit*, arm pit*, underarm*, under arm*, under * arms, pit, pits',
  collar: 'collar*, cuff*, neckline*, neck, neckband*, sweatband*',
  darkFabric: 'black, blacks, dark, darks, navy',
  multicolorFabric: `
    stripe*, itself, each other, multicolo*, multi colo*, two tone, and white, white and, trim,
    white part*, pattern*, embroider*, logo, print`,
  denim: 'jeans, denim',
  washing: `
    after * wash*, after wash*, after laund*, after * laund*, after drying, washer*, dryer*,
    washing machine*, the wash, in the laundry, washed, laundered, came out, come out with,
    coming out, clean cloth*, clean laundry, on laundry, over laundry, over * laundry, tumble*,
    the machine, from washing, from laundry, during wash*, after cleaning, laundromat*,
    launderette*, front load*, top load*, drier, accidentally wash, washing a`,
  ironing: 'ironing, ironed, iron, pressing',
  storage: `
    storage, stored, storing, closet*, wardrobe*, attic, loft, basement, drawer*, vintage, antique,
    heirloom, old linen*, packed away, put away`,
  cooking: 'kitchen, cooking, fried, frying, food, tea towel*, dish*, restaurant',
  pets: PET,
  paper: 'tissue*, kleenex, paper, receipt*',
  diaper: 'diaper*, nappy, nappies, pull up*',
  shoes: 'shoe*, sneaker*, trainers, boot, boots, uggs, converse, vans',
  water: 'water, watermark*, rain, rained, raindrop*, flood*, got wet',
  meal: 'dinner, lunch, breakfast, supper, eating, restaurant',
  baby: 'baby, babys, babies, newborn*, infant*, onesie*, bib, bibs',
  laundry: `
    wash*, laund*, clean*, dryer*, load, soak*, bleaching, fix, rescue, save, restor*, care,
    caring, keep*, like new, as new`,
  white: 'white, whites',
  yellow: `yellow${NOT_BEFORE_GARMENT}`,
  grey: `${GREY}${NOT_BEFORE_GARMENT}`,
  dyeColor: `${DYE_COLOR}, reds, blues`,
  color: `${COLOR}, colored, coloured, coloreds, coloureds, hue, tint`,
};
