import type { CareLabel, FibreCode } from '@/stains/interfaces/care-label.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import { applyElastaneLimit, interpretCareLabel } from '@/stains/rules/care-label.rule';
import {
  buildCareLabel,
  buildContent,
  buildContentWithTreatment,
  buildTriageAnswers,
  buildVariant,
} from '../support/content-builders';

function interpretFields(fields: Partial<CareLabel>) {
  return interpretCareLabel(buildCareLabel(fields));
}

test('returns null for an empty label', () => {
  expect(interpretFields({})).toBeNull();
});

describe('fibres', () => {
  test.each<[FibreCode, MaterialCode]>([
    ['cotton', 'cotton'],
    ['linen', 'linen'],
    ['polyester', 'polyester'],
    ['polyamide', 'nylon'],
    ['wool', 'wool'],
    ['cashmere', 'wool'],
    ['silk', 'silk'],
  ])('%s alone gives material=%s', (fibre, material) => {
    expect(interpretFields({ fibres: [fibre] })).toEqual({
      material,
      delicate: false,
      dryCleanOnly: false,
      reason: 'main_fibre',
      decidingFibre: fibre,
    });
  });

  test('elastane does not change the result for cotton', () => {
    expect(interpretFields({ fibres: ['elastane', 'cotton'] })).toEqual(
      interpretFields({ fibres: ['cotton'] })
    );
  });

  test.each<[FibreCode[], FibreCode, MaterialCode]>([
    [['cotton', 'polyester'], 'polyester', 'polyester'],
    [['polyester', 'polyamide', 'elastane'], 'polyamide', 'nylon'],
    [['polyamide', 'wool'], 'wool', 'wool'],
    [['cashmere', 'silk'], 'silk', 'silk'],
    [['viscose', 'silk', 'other'], 'silk', 'silk'],
  ])('the most sensitive fibre of %j is %s', (fibres, decidingFibre, material) => {
    expect(interpretFields({ fibres })).toMatchObject({
      material,
      reason: 'most_sensitive_fibre',
      decidingFibre,
    });
  });

  test.each<FibreCode>(['viscose', 'lyocell', 'acetate', 'acrylic'])(
    'wool with %s gives the blend guide',
    fibre => {
      expect(interpretFields({ fibres: ['wool', fibre] })).toMatchObject({
        material: 'blend',
        reason: 'sensitive_fibre',
        decidingFibre: fibre,
      });
    }
  );

  test('viscose alone is not called a blend', () => {
    expect(interpretFields({ fibres: ['viscose'] })?.material).toBe('unknown');
  });

  test('an unlisted fibre with cotton gives the blend guide', () => {
    expect(interpretFields({ fibres: ['cotton', 'other'] })).toMatchObject({
      material: 'blend',
      reason: 'unknown_fibre',
      decidingFibre: null,
    });
  });

  test.each<FibreCode>(['leather', 'suede', 'fur'])('%s stops a washable item', fibre => {
    expect(
      interpretFields({ fibres: ['cotton', fibre], washInstruction: 'machine_wash' })
    ).toMatchObject({ dryCleanOnly: true, reason: 'specialist_material', decidingFibre: fibre });
  });
});

describe('washing instruction', () => {
  test.each(['do_not_wash', 'dry_clean_only'] as const)('%s stops', washInstruction => {
    expect(interpretFields({ fibres: ['wool'], washInstruction })).toMatchObject({
      material: 'wool',
      dryCleanOnly: true,
      reason: washInstruction,
    });
  });

  test('hand_wash sets delicate', () => {
    expect(interpretFields({ fibres: ['cotton'], washInstruction: 'hand_wash' })).toMatchObject({
      material: 'cotton',
      delicate: true,
      reason: 'hand_wash',
    });
  });

  test.each(['wool', 'silk'] as const)('hand_wash keeps the %s guide available', fibre => {
    expect(interpretFields({ fibres: [fibre], washInstruction: 'hand_wash' })).toMatchObject({
      material: fibre,
      delicate: false,
    });
  });

  test('gentle_cycle does not set delicate', () => {
    const result = interpretFields({ fibres: ['polyester'], washInstruction: 'gentle_cycle' });

    expect(result?.delicate).toBe(false);
  });

  test('an instruction without fibres gives material=unknown', () => {
    expect(interpretFields({ washInstruction: 'machine_wash' })).toMatchObject({
      material: 'unknown',
      reason: 'unknown_fibre',
    });
  });
});

describe('cover code', () => {
  test.each(['W', 'WS'] as const)('%s gives the cover guide', coverCode => {
    expect(interpretFields({ fibres: ['polyester'], coverCode })).toEqual({
      material: 'upholstery_removable_cover',
      delicate: false,
      dryCleanOnly: false,
      reason: 'cover_washable',
      decidingFibre: null,
    });
  });

  test.each(['S', 'X'] as const)('%s stops', coverCode => {
    expect(interpretFields({ coverCode })).toMatchObject({
      dryCleanOnly: true,
      reason: 'cover_no_water',
    });
  });

  test.each<FibreCode>(['wool', 'silk', 'viscose', 'acetate', 'acrylic'])(
    'a cover with %s is delicate',
    fibre => {
      expect(interpretFields({ fibres: ['cotton', fibre], coverCode: 'W' })).toMatchObject({
        material: 'upholstery_removable_cover',
        delicate: true,
        reason: 'cover_sensitive_fibre',
        decidingFibre: fibre,
      });
    }
  );

  test('a cover with an unlisted fibre is delicate', () => {
    expect(interpretFields({ fibres: ['other'], coverCode: 'W' })?.delicate).toBe(true);
  });

  test('do_not_wash outranks code W', () => {
    const result = interpretFields({ coverCode: 'W', washInstruction: 'do_not_wash' });

    expect(result?.dryCleanOnly).toBe(true);
  });
});

describe('applyElastaneLimit', () => {
  const stretchLabel = buildCareLabel({ fibres: ['cotton', 'elastane'] });
  const cottonAnswers = buildTriageAnswers({ material: 'cotton' });
  const contentWithAcetone = buildContentWithTreatment({
    variants: [
      buildVariant({ id: 'sturdy', materials: ['cotton'], stepIds: ['acetone', 'rinse', 'dry'] }),
      buildVariant({ id: 'denim', materials: ['denim'] }),
    ],
  });

  test('treats elastane as a blend when the guide uses acetone', () => {
    expect(applyElastaneLimit(contentWithAcetone, cottonAnswers, stretchLabel).material).toBe(
      'blend'
    );
  });

  test('keeps the material when the treatment uses no acetone', () => {
    expect(applyElastaneLimit(buildContent(), cottonAnswers, stretchLabel).material).toBe('cotton');
  });

  test('keeps a material whose own guide uses no acetone', () => {
    const denimAnswers = buildTriageAnswers({ material: 'denim' });

    expect(applyElastaneLimit(contentWithAcetone, denimAnswers, stretchLabel).material).toBe(
      'denim'
    );
  });

  test('keeps the material when the label has no elastane', () => {
    const label = buildCareLabel({ fibres: ['cotton'] });

    expect(applyElastaneLimit(contentWithAcetone, cottonAnswers, label).material).toBe('cotton');
  });
});
