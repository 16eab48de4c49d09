import {
  findStain,
  getFirstAid,
  getGeneralStainId,
  getStain,
  isGeneralStain,
} from '@/stains/rules/stain.rule';
import {
  buildContent,
  buildContentWithTreatment,
  buildLocalText,
  buildStain,
  buildStopStain,
} from '../support/content-builders';

const content = buildContent();

describe('entry lookup', () => {
  test('findStain returns the entry with the id', () => {
    expect(findStain(content, 'coffee')).toEqual(buildStain());
  });

  test('findStain returns null for an unknown id', () => {
    expect(findStain(content, 'tea')).toBeNull();
  });

  test('getStain throws an error that names an unknown id', () => {
    expect(() => getStain(content, 'tea')).toThrow('stainId=tea');
  });

  test('getGeneralStainId derives the id from the cause', () => {
    expect(getGeneralStainId('fire_damage')).toBe('general_fire_damage');
  });

  test.each([
    ['general_drink', true],
    ['coffee', false],
  ])('isGeneralStain for %s is %s', (id, expected) => {
    expect(isGeneralStain(buildStain({ id, cause: 'drink' }))).toBe(expected);
  });
});

describe('getFirstAid', () => {
  test('lists the avoidances of the entry before those of the treatment, each once', () => {
    const contentWithAvoidances = buildContentWithTreatment({ avoidIds: ['salt', 'rubbing'] });

    const { avoid } = getFirstAid(
      contentWithAvoidances,
      buildStain({ avoidIds: ['rubbing'] }),
      'washable'
    );

    expect(avoid.map(text => text.en)).toEqual(['Rubbing', 'Salt']);
  });

  test('takes expectedOutcome from the treatment by default', () => {
    expect(getFirstAid(content, buildStain(), 'washable').expectedOutcome.en).toBe(
      'Usually comes out'
    );
  });

  test('prefers the expectedOutcome of the entry', () => {
    const stain = buildStain({ expectedOutcome: buildLocalText('Often stays') });

    expect(getFirstAid(content, stain, 'washable').expectedOutcome.en).toBe('Often stays');
  });

  test('returns the noGuideAdvice of the treatment', () => {
    const noGuideAdvice = buildLocalText('Take it to a cleaner');

    const firstAid = getFirstAid(
      buildContentWithTreatment({ noGuideAdvice }),
      buildStain(),
      'washable'
    );

    expect(firstAid.noGuideAdvice).toEqual(noGuideAdvice);
  });

  test('prefers the furnishing text for a carpet', () => {
    const furnishing = buildLocalText('Call a carpet cleaner');
    const stain = buildStain({ advice: { ...buildLocalText('Take it off'), furnishing } });

    expect(getFirstAid(content, stain, 'carpet').advice).toEqual(furnishing);
  });

  test('omits a laundryOnly avoidance for a carpet', () => {
    const avoidances = { dryer: { ...buildLocalText('Dryer'), laundryOnly: true } };

    const { avoid } = getFirstAid(
      buildContent({ avoidances }),
      buildStain({ avoidIds: ['dryer'] }),
      'carpet'
    );

    expect(avoid).toEqual([]);
  });

  test('reads a stop entry without a treatment', () => {
    expect(getFirstAid(content, buildStopStain({ avoidIds: ['rubbing'] }), 'washable')).toEqual({
      immediateAction: buildLocalText('Apply nothing'),
      technique: 'leave',
      advice: buildLocalText('Ask a cleaner'),
      avoid: [buildLocalText('Rubbing')],
      expectedOutcome: buildLocalText('May be permanent'),
      noGuideAdvice: null,
    });
  });
});
