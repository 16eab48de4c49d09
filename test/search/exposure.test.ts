import { runBundledSearch, searchIds } from './bundled-search';

describe('English', () => {
  test.each([
    'bleach in my eyes',
    'Splashed in my son’s left EYE!!',
    'child swallowed detergent',
    'toddler swalowed something from under the sink',
    'sat in a puddle and my skin stings',
    'baby bit into a laundry pod',
    'dog ate a dishwasher tablet',
    'toddler drank Domestos',
    'drank bleech',
    'bleach was drunk by child',
    'toddler ate some hand gel',
    'son got into the bleach',
    'vomiting after detergent',
    'she had a sip of fabric softener',
    'kid put a tide pod in his mouth',
    'oven cleaner on my hands',
    'petrol all over my jeans and legs',
    'drain unblocker splashed on my face',
    'battery acid got on me',
    'hands are burning after stain remover',
    'my skin went red',
    'cement burned my feet',
    'breathed in the fumes',
    'mixed bleach and vinegar, coughing',
    'dizzy from white spirit',
    'headache from the paint',
    'toddler ate washing powder, water did not help',
    'he drank something, maybe bleach',
    'can’t breathe',
    'chemical burn',
    'rash from washing powder',
    'super glue on fingers',
    'eye drops and bleach in my eye',
  ])('recognizes "%s"', query => {
    expect(runBundledSearch(query, 'en').isExposure).toBe(true);
  });

  test.each([
    'eye shadow',
    'eye drops',
    'covered in eye liner',
    'eye makeup remover',
    'skin cream',
    'baby food',
    'burnt sugar',
    'cough syrup',
    'nappy rash cream and detergent',
    'swallow droppings',
    'bleach on my jeans',
    'bleach burned my shirt',
    'acid ate through my jeans',
    'hand wash with detergent',
    'bleach on the leg of my trousers',
    'detergent marks under the arms',
    'red wine on my hands and shirt',
    'baby ate carrots',
    'ate curry, detergent did not help',
    'spilled paint all over me',
    'ink stains are a headache',
    'cut my finger, blood, used detergent',
    'drank wine, spilled it and then tried detergent',
    'cleaned vomit with bleach',
    'poison ivy on my clothes',
    'petrol on North Face jacket',
    'face cream, the dry cleaner gave up',
  ])('does not recognize "%s"', query => {
    expect(runBundledSearch(query, 'en').isExposure).toBe(false);
  });
});

describe('Russian', () => {
  test.each([
    'ребёнок проглотил капсулу',
    'белизна попала в глаз',
    'брызнуло мне в левый глаз',
    'ребенок выпил Крот',
    'белизну выпил ребёнок',
    'дочь выпила духи',
    'сын съел стиральный порошок',
    'дочка раскусила капсулу для стирки',
    'кот лизнул антифриз',
    'хлебнул уксусной эссенции',
    'надышалась хлоркой',
    'вдохнул пары нашатыря',
    'сел в лужу, жжёт кожу',
    'щиплет глаза',
    'кислота попала на руку',
    'доместос на коже',
    'руки покраснели после пятновыводителя',
    'ожог от борщевика',
    'смешала средства, кашляю',
    'от растворителя кружится голова',
    'болит голова от краски',
    'съел порошок, вода не помогла',
    'съел, кажется, стиральный порошок',
    'трудно дышать',
    'отравление белизной',
    'порошок во рту',
    'облился бензином',
  ])('recognizes «%s»', query => {
    expect(runBundledSearch(query, 'ru').isExposure).toBe(true);
  });

  test.each([
    'тени для глаз',
    'глазные капли',
    'капли в глаза',
    'глазурь',
    'крем для рук',
    'средство для лица',
    'детское питание',
    'жжёный сахар',
    'сироп от кашля',
    'мазь от ожогов',
    'ожог от утюга на рубашке',
    'пятно от хлорки бросается в глаза',
    'ацетон на куртке из кожи',
    'ручка на коже',
    'кислота разъела джинсы',
    'стирать руками с порошком',
    'средство от крови из носа',
    'ребёнок съел чернику',
    'хлорка съела цвет',
    'съел борщ, порошок не помог',
    'пролила краску на себя',
    'чернила — настоящая головная боль',
  ])('does not recognize «%s»', query => {
    expect(runBundledSearch(query, 'ru').isExposure).toBe(false);
  });
});

test('does not list an entry that only shares the body part', () => {
  expect(searchIds('bleach in my eyes', 'en')).not.toContain('eye_drops');
});

test('recognizes an exposure in a query that is too long to search', () => {
  const query = `${'we were doing the laundry '.repeat(10)}and he swallowed some`;

  expect(runBundledSearch(query, 'en').isExposure).toBe(true);
});

test('recognizes an exposure after many misspelled words', () => {
  expect(runBundledSearch(`${'choclat '.repeat(20)}drank Drano`, 'en').isExposure).toBe(true);
});
