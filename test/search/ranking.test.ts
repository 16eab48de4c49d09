import { buildEntry, buildHazard, searchTitles } from './literal-search';

describe('order', () => {
  test('ranks a whole name above a part of a name', () => {
    expect(searchTitles(['Peanut butter', 'Butter'], 'butter')).toEqual([
      'Butter',
      'Peanut butter',
    ]);
  });

  test('ranks the longer of two whole names first', () => {
    expect(searchTitles(['Butter', 'Peanut butter'], 'peanut butter')[0]).toBe('Peanut butter');
  });

  test('ranks a whole word above a completion', () => {
    expect(searchTitles(['Pencil', buildEntry('Ink', 'pen')], 'pen')).toEqual(['Ink', 'Pencil']);
  });

  test('ranks the typed form above another word with its stem', () => {
    expect(searchTitles(['Мёд', 'Медь'], 'медь', 'ru')[0]).toBe('Медь');
  });

  test('ranks a completed title above a completed alias', () => {
    const entries = [buildEntry('Marker', 'Sharpie'), 'Shaving foam'];

    expect(searchTitles(entries, 'sha')).toEqual(['Shaving foam', 'Marker']);
  });

  test('breaks a tie by the order of the entries', () => {
    expect(searchTitles(['Cola', 'Coffee', 'Cocoa'], 'co')).toEqual(['Cola', 'Coffee', 'Cocoa']);
  });

  test('ranks a specific entry above the general entry of its cause', () => {
    const generalEntry = { ...buildEntry('Drink stain', 'beverage'), id: 'general_drink' };

    expect(searchTitles([generalEntry, buildEntry('Cola', 'pop')], 'beverage pop')[0]).toBe('Cola');
  });

  test('drops a name that shares only a part of the named stain', () => {
    expect(searchTitles(['Tomato sauce', 'Soy sauce'], 'soy sauce')).toEqual(['Soy sauce']);
  });
});

describe('sentences', () => {
  test('finds both of two stains', () => {
    expect(searchTitles(['Mud', 'Grass', 'Tea'], 'mud and grass')).toEqual(['Mud', 'Grass']);
  });

  test('finds a stain that follows a location preposition', () => {
    expect(searchTitles(['Chewing gum'], 'sat on gum')).toEqual(['Chewing gum']);
  });

  test('finds a name that consists of context words', () => {
    const entries = [buildEntry('Mold', 'black spots')];

    expect(searchTitles(entries, 'black marks on the curtain')).toEqual(['Mold']);
  });

  test('does not treat a garment as the stain', () => {
    expect(searchTitles(['Collar soil', 'Lipstick'], 'lipstick on collar')).toEqual(['Lipstick']);
  });

  test('does not treat a fabric as part of the name', () => {
    expect(searchTitles(['Acrylic paint', 'Paint'], 'paint on acrylic scarf')[0]).toBe('Paint');
  });

  test('does not treat the colour of a garment as the stain', () => {
    expect(searchTitles(['Cream', 'Curry'], 'curry on cream jumper')).toEqual(['Curry']);
  });

  test('does not treat the colour of a garment as part of the name', () => {
    expect(searchTitles(['Red wine', 'White wine'], 'wine on white shirt')[0]).toBe('Red wine');
  });

  test('does not treat the colour of a preceding garment as part of the name', () => {
    expect(searchTitles(['Red wine', 'White wine'], 'white shirt with wine')[0]).toBe('Red wine');
  });

  test('does not treat a negated word as part of the name', () => {
    expect(searchTitles(['Coffee with milk', 'Coffee'], 'coffee without milk')[0]).toBe('Coffee');
  });

  test('prefers a short name to a name whose words are scattered', () => {
    expect(searchTitles(['Baby oil', 'Oil'], 'baby spilled oil')[0]).toBe('Oil');
  });

  test('keeps a name that directly precedes a garment', () => {
    expect(searchTitles(['Olive', 'Olive oil'], 'olive oil shirt')[0]).toBe('Olive oil');
  });

  test('does not treat an English remedy as the stain', () => {
    expect(searchTitles(['Lemon juice', 'Rust'], 'lemon juice on rust')).toEqual(['Rust']);
  });

  test('does not treat a Russian remedy as the stain', () => {
    expect(searchTitles(['Белизна', 'Кровь'], 'белизной отстирать кровь', 'ru')).toEqual(['Кровь']);
  });

  test('treats a remedy as the stain when no other stain is named', () => {
    expect(searchTitles(['Bleach', 'Blood'], 'bleach on my shirt')).toEqual(['Bleach']);
  });

  test('keeps the stain first on every keystroke of the rest of a sentence', () => {
    const entries = ['Coffee with milk', 'Coffee', 'Onion', 'Shampoo', 'Spinach', 'White wine'];
    const rest = ' spilled on my white shirt';

    const firstTitles = Array.from(
      rest,
      (_, index) => searchTitles(entries, `coffee${rest.slice(0, index + 1)}`)[0]
    );

    expect(new Set(firstTitles)).toEqual(new Set(['Coffee']));
  });
});

describe('hazards', () => {
  test('ranks a named hazard above a better-scoring harmless stain', () => {
    const entries = ['Motor oil', buildHazard('Petrol')];

    expect(searchTitles(entries, 'motor oil and petrol')).toEqual(['Petrol', 'Motor oil']);
  });

  test('ranks a hazard first when it directly precedes a garment', () => {
    expect(searchTitles(['Mud', buildHazard('Petrol')], 'petrol jeans mud')[0]).toBe('Petrol');
  });

  test('ranks a misspelled hazard above its harmless neighbour', () => {
    expect(searchTitles(['Oil', buildHazard('Linseed oil')], 'linsed oil')[0]).toBe('Linseed oil');
  });

  test('does not promote a hazard that is only partly named', () => {
    expect(searchTitles([buildHazard('Linseed oil'), 'Oil'], 'oil')[0]).toBe('Oil');
  });

  test('does not promote a hazard whose name is part of a longer name', () => {
    const entries = [buildHazard('Paraffin'), 'Paraffin wax'];

    expect(searchTitles(entries, 'paraffin wax')[0]).toBe('Paraffin wax');
  });

  test('does not promote a hazard over the entry that has the typed form', () => {
    expect(searchTitles([buildHazard('Bleach'), 'Bleached'], 'bleached')[0]).toBe('Bleached');
  });

  test('does not build a hazard name from the fabric', () => {
    const entries = [buildHazard('Льняное масло'), 'Масло'];

    expect(searchTitles(entries, 'масло на льняной скатерти', 'ru')[0]).toBe('Масло');
  });

  test('lists a hazard that is only a typo correction after the named stain', () => {
    expect(searchTitles([buildHazard('Fuel'), 'Oil'], 'fule and oil')).toEqual(['Oil', 'Fuel']);
  });

  test('ranks a hazard that is named as the remedy above the stain', () => {
    const entries = [buildHazard('Ammonia'), 'Blood'];

    expect(searchTitles(entries, 'ammonia for blood')).toEqual(['Ammonia', 'Blood']);
  });
});
