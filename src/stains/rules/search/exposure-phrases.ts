import type { Language } from '@/interfaces/locale.interface';

/** Each field is a phrase list for compilePhrases. */
export interface ExposurePhrases {
  /** Removed first, so that "in eye" also matches "in my son's left eye". */
  determiners: string;
  /** Removed next: phrases that contain a word of another list but describe no exposure. */
  exclusions: string;
  /** An exposure by themselves. */
  signs: string;
  /** An exposure together with a chemical or an irritation. */
  bodyParts: string;
  /** An exposure together with a body part. */
  irritations: string;
  /** An exposure together with a chemical or an inedible. */
  symptoms: string;
  /** An exposure together with a chemical. */
  contacts: string;
  /** An exposure beside a chemical or an inedible. */
  intakeVerbs: string;
  /** A clause with one of these and no intake verb is about cleaning, not about what was eaten. */
  cleaningReports: string;
  /** Harmless on skin, but not when swallowed or when they cause a symptom. */
  inedibles: string;
  /** In addition to the names of the hazard entries. */
  chemicals: string;
}

export const EXPOSURE_PHRASES: Record<Language, ExposurePhrases> = {
  en: {
    determiners: `
      a, an, the, my, his, her, its, our, their, your, some, both, one, left, right, bare, own,
      babys, childs, kids, toddlers, sons, daughters, wifes, husbands, someones, dogs, cats`,
    exclusions: `
      eye shadow*, eye liner*, eye drop*, eye pencil*, eye cream*, eye make*, eye mask*, eye gel,
      hook and eye*, skin cream*, skin care, skin oil*, skin lotion*, skin tone*, skin colo*,
      skin tight, sheep skin, hand cream*, hand lotion*, hand wash*, hand side, hand soap,
      hand towel*, hand knit*, hand made, hand dyed, by hand, second hand, have on hand,
      had on hand, at hand, to hand, face paint*, face cream*, face mask*, face powder*,
      face cloth*, face towel*, face wash, face serum*, north face, finger paint*, mouth wash,
      nose drop*, nose spray*, nose bleed*, throat spray*, trouser leg*, pant leg*, pants leg*,
      jeans leg*, leg of, legs of, arm of, arms of, foot of, sofa arm*, couch arm*, chair arm*,
      arm chair*, arm rest*, arm pit*, under arm*, burnt sugar, burned sugar, burnt orange,
      burn* hole*, burn* through, rash cream*, rash guard*, rash vest*, nappy rash, diaper rash,
      itch cream*, sting cream*, stinging nettle*, cough syrup*, cough medicine*, cough mixture*,
      cough drop*, cough sweet*, blister pack*, food poisoning, swallow dropping*, swallow poo*,
      swallows nest*, ate through, ate hole*, ate away, ate into, ate colo*, eat* through,
      eat* hole*, eat* away, bit of, moth ate, moths ate, moth eaten, swallowtail*, coffee pod*,
      from nose, cut finger, cut hand, leg wax*, is pain, are headache, be headache, real headache,
      household headache, blister* paint`,
    signs: `
      swallow*, swalow*, swollow*, swolow*, ingest*, inhaled, inhaling, inhalation, breathed in,
      breathing in, cant breath*, cannot breath*, can not breath*, not breathing, hard to breath*,
      trouble breathing, difficulty breathing, struggling to breath*, short* of breath, wheez*,
      choking, poisoned, poisoning, poison control, overdos*, unconscious, fainted, seizure*,
      chemical burn*, in eye, in eyes, into eye, into eyes, on eye, on eyes, splashed eye*,
      sprayed eye*, eye contact, skin contact, eyes hurt, hands hurt, stings, stinging, it burns,
      burn* me, burn* myself, burn* himself, burn* herself, pepper sprayed, tear gassed`,
    bodyParts: `
      eye, eyes, eyelid*, skin, face, hand, hands, finger, fingers, arm, arms, leg, legs, foot,
      feet, lips, mouth, tongue, throat, nose, lungs, scalp`,
    irritations: `
      burn, burns, burned, burnt, burning, sting, stung, itch*, hurts, hurting, sore, pain, painful,
      irritat*, tingl*, numb, swollen, swelling, blistered, blistering, peeling, rash, watering,
      is red, are red, went red, gone red, turn* red`,
    symptoms: `
      cough*, dizzy, dizziness, lightheaded, light headed, headache*, nausea, nauseous, feel* sick,
      feel* ill, feel* faint, feel* unwell, felt sick, felt ill, felt faint, is vomiting,
      passed out, chest pain, chest hurts, tight chest, rash, hives, blister*, itch*, sting, stung,
      vomit* after, threw up after, sick after, head hurts, head aches, migraine*`,
    contacts: `
      on me, over me, on myself, over myself, splashed me, sprayed me, over baby, over toddler,
      over child, on child, on son, on daughter`,
    intakeVerbs: `
      ate, eat, eats, eaten, eating, drank, drunk, drinks, drinking, sip of, sipped, mouthful of,
      lick*, chewed, chews, bit, bitten, sucked, sucking, tasted, breathed, breathing, sniffed,
      toddler got into, baby got into, child got into, son got into, daughter got into`,
    cleaningReports: `
      did not help, didnt help, did not work, didnt work, did nothing, washed with, washed it with,
      soaked in, soaked it in`,
    inedibles: `
      sanitiser, sanitizer, hand gel, perfume, aftershave, mouthwash, shampoo, soap, glue, paint,
      ink, dye, slime, silica gel, water bead*, air freshener, glow stick*`,
    chemicals: `
      chemical*, bleach, chlorine, ammonia, acid, lye, caustic, peroxide, acetone, solvent*, petrol,
      gasoline, fumes, poison, detergent*, pod, pods, capsule*, tablet*, pill, pills, battery,
      batteries, softener, fabric conditioner, washing powder, washing liquid, washing up liquid,
      washing soda, laundry liquid, laundry powder, scent bead*, dish soap, cleaner, cleaning fluid,
      cleaning product*, cleaning liquid, remover, oxiclean, vanish, borax,
      super glue, superglue, essential oil*, nail polish, nail varnish`,
  },
  ru: {
    determiners: `
      мне, себе, ему, ей, нам, мой, мои, мою, моей, свой, свои, свою, его, ее, оба, обе, левый,
      правый, левую, правую, прямо, немного, чуть`,
    exclusions: `
      для глаз, для кожи, для лица, для рук, для ног, для губ, для носа, для рта, для горла,
      капл* в глаз*, капл* в нос, броса* в глаза, на глаз, из кожи, под кожу, эко кож*,
      натуральн* кож*, искусственн* кож*, кож* диван*, кож* куртк*, кож* сумк*, кож* салон*,
      кож* сидень*, кож* обуви, кож* кресл*, из носа, от ожог*, от кашля, от сыпи, от зуда,
      пищев* отравлен*, съел* цвет, съел* краск*, съел* ткань, моль съела, съела моль,
      в глаза броса*, от лица, от рук, порезал* палец, порезал* руку, настоящ* головн* бол*,
      стат* головной болью, головн* бол* хозя*, ожог* от утюга`,
    signs: `
      проглот*, праглот*, проглат*, заглот*, наглотал*, надышал*, нанюхал*, отравил*, отравлен*,
      передозиров*, химическ* ожог*, химожог*, задыха*, удушье, трудно дышать, тяжело дышать,
      тяжело дышит, нечем дышать, не мо* дышать, потерял* сознание, без сознания, обморок*,
      судорог*, в глаз, в глаза, в глазу, в глазах, в глазик*, в глазки, жжет, жжется, жгет, жжение,
      щиплет, щипет, щипит`,
    bodyParts: `
      глаз, глаза, глазах, веки, кожа, кожу, коже, кожи, лицо, лице, лица, рука, руку, руки, руке,
      рук, руках, ладон*, палец, пальц*, нога, ногу, ноги, ноге, ногах, губы, губах, рот, рту,
      язык, языке, горло, горле, нос, носу, слизист*`,
    irritations: `
      ожог*, ожег*, обжег*, обожг*, обожж*, сжег, сожг*, горит, горят, печет, болит, болят, больно,
      режет, резь, чешется, чешутся, зуд*, покрасне*, раздражен*, опух*, отек*, онеме*, волдыр*,
      сыпь, слезят*, слезит*, першит, разъел*, разъеда*, облез*, слезает`,
    symptoms: `
      кашель, кашля*, кружится, закружилась, головокружен*, болит голова, голова болит, тошнит,
      тошнота, стало плохо, ожог*, обжег*, обожг*, волдыр*, сыпь, зуд*, чешется, чешусь, аллерги*,
      рвота после, вырвало после, *болела голова, голова *болела, головн* бол*`,
    contacts: 'на меня, на себя, на ребенка, облился, облилась',
    intakeVerbs: `
      съел*, сьел*, ест, наел*, выпил*, попил*, отпил*, пьет, глотнул*, глоток, хлебнул*, лизнул*,
      облизал*, слизал*, раскусил*, надкусил*, прокусил*, откусил*, разгрыз*, погрыз*, жевал*,
      разжевал*, пожевал*, вдохнул*, вдыхал*, дышал*, подышал*`,
    cleaningReports: `
      не помог*, не отстир*, не справ*, не берет, стирал, стирала, постирал*, застирал*, замочил*,
      замачивал*`,
    inedibles: `
      духи, духов, одеколон*, шампун*, мыло, мыла, клей, клея, краск*, чернил*, лак, лака, слайм*,
      силикагел*, орбиз*, освежител*, йод, йода, зеленк*`,
    chemicals: `
      хими*, хлор, хлора, хлором, хлорк*, белизн*, отбеливател*, аммиак*, нашатыр*, кислот*, щелоч*,
      перекис*, ацетон*, растворител*, бензин*, уксус*, пары, парами, паров, яд, порошок, порошк*,
      капсул*, таблетк*, батарейк*, кондиционер*, ополаскивател*, гел* для стирки, средств*, моющ*,
      чистящ*, пятновыводител*, ваниш*, фейри, антисептик*, санитайзер*, суперкле*, супер кле*,
      марганцовк*, эфирн* масл*`,
  },
};
