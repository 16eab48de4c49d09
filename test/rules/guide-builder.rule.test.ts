import type { Guide } from '@/stains/interfaces/guide.interface';
import { buildGuide, buildGuides, findGuide } from '@/stains/rules/guide-builder.rule';
import {
  buildContent,
  buildContentWithTreatment,
  buildLocalText,
  buildSharedVariants,
  buildStain,
  buildStopStain,
  buildVariant,
} from '../support/content-builders';

const content = buildContent();

function buildGuideFromSteps(...stepIds: string[]): Guide {
  return buildGuide(content, buildStain(), buildVariant({ stepIds }));
}

function getOptionalSupplyIds(guide: Guide): string[] {
  return guide.supplies.filter(supply => supply.optional).map(supply => supply.id);
}

describe('steps', () => {
  test('resolves warning and stop condition ids to their texts', () => {
    expect(buildGuideFromSteps('vinegar').steps[0]).toMatchObject({
      warnings: [buildLocalText('Never mix')],
      stopConditions: [
        { id: 'dye_runs', text: buildLocalText('Stop if dye runs'), reason: 'user_stop' },
      ],
    });
  });

  test('numbers the later uses of a repeated step record', () => {
    const { steps } = buildGuideFromSteps('rinse', 'vinegar', 'rinse', 'rinse');

    expect(steps.map(step => step.id)).toEqual(['rinse', 'vinegar', 'rinse.2', 'rinse.3']);
  });

  test('sets requiresSpotTest on spot_test steps only', () => {
    const { steps } = buildGuideFromSteps('water_test', 'rinse');

    expect(steps.map(step => step.requiresSpotTest)).toEqual([true, false]);
  });
});

describe('supplies', () => {
  test('lists a supply of several steps once', () => {
    const { supplies } = buildGuideFromSteps('dish_soap', 'vinegar');

    expect(supplies.map(supply => supply.en)).toEqual(['Dish soap', 'Cloth', 'Vinegar']);
  });

  test('marks a supply optional when only the steps that a check skips use it', () => {
    const guide = buildGuideFromSteps('dish_soap', 'check', 'vinegar', 'warm_wash', 'dry');

    expect(getOptionalSupplyIds(guide)).toEqual(['vinegar']);
  });

  test('marks nothing optional in a guide without a check', () => {
    expect(getOptionalSupplyIds(buildGuideFromSteps('dish_soap', 'vinegar', 'dry'))).toEqual([]);
  });

  test('lists optional supplies last', () => {
    const { supplies } = buildGuideFromSteps('check', 'vinegar', 'warm_wash');

    expect(supplies.map(supply => supply.id)).toEqual(['wool_wash', 'vinegar', 'cloth']);
  });
});

describe('version', () => {
  const initialVersion = buildGuideFromSteps('dry').version;

  test.each([
    ['treatment', buildContentWithTreatment({ version: 2 })],
    ['shared variants', buildContent({ sharedVariants: buildSharedVariants({ version: 2 }) })],
  ])('increases with the version of the %s', (_source, updatedContent) => {
    const guide = buildGuide(updatedContent, buildStain(), buildVariant());

    expect(guide.version).toBeGreaterThan(initialVersion);
  });
});

describe('buildGuides', () => {
  const contentWithAlternative = buildContentWithTreatment({
    variants: [buildVariant({ alternativeId: 'water_only' })],
  });

  test('returns the rinse-only guides, the treatment guides and their alternatives', () => {
    const guides = buildGuides(contentWithAlternative, buildStain());

    expect(guides.map(guide => guide.id)).toEqual([
      'coffee.rinse_only',
      'coffee.standard',
      'coffee.water_only',
    ]);
  });

  test('links a guide to the alternative of the same stain', () => {
    const [, guide] = buildGuides(contentWithAlternative, buildStain());

    expect(guide.safeAlternativeGuideId).toBe('coffee.water_only');
  });

  test('leaves out an alternative that no variant refers to', () => {
    const guideIds = buildGuides(content, buildStain()).map(guide => guide.id);

    expect(guideIds).not.toContain('coffee.water_only');
  });

  test('returns no guide for a stop entry', () => {
    expect(buildGuides(content, buildStopStain())).toEqual([]);
  });
});

describe('findGuide', () => {
  test('returns the guide with the id', () => {
    expect(findGuide(content, 'coffee.standard')).toMatchObject({
      id: 'coffee.standard',
      stainId: 'coffee',
    });
  });

  test.each(['tea.standard', 'coffee.deleted', 'mildew.standard', 'coffee', ''])(
    'returns null for guideId=%j',
    guideId => {
      expect(findGuide(content, guideId)).toBeNull();
    }
  );
});
