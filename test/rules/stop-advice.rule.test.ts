import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import {
  findItemCaution,
  findStopExplanation,
  getExposureStatus,
  getStopTopic,
} from '@/stains/rules/stop-advice.rule';
import { buildCareLabel } from '../support/answer-builders';
import { buildCase, buildTriageDraft } from '../support/case-builders';
import {
  buildContentWithTreatment,
  buildLocalText,
  buildStain,
  buildStopStain,
} from '../support/content-builders';

describe('getStopTopic', () => {
  test.each<[StopReason, Partial<TriageDraft>, string]>([
    ['dry_clean_only', { dryCleanOnly: true }, 'dry_clean_only'],
    ['dry_clean_only', { dryCleanOnly: true, item: 'carpet' }, 'no_water'],
    ['dry_clean_only', {}, 'no_water'],
    ['dry_clean_only', { item: 'waterproof' }, 'wipe_only'],
    ['dry_clean_only', { careLabel: buildCareLabel({ fibres: ['suede'] }) }, 'specialist_material'],
    ['dry_clean_only', { careLabel: buildCareLabel({ coverCode: 'S' }) }, 'solvent_only'],
    ['dry_clean_only', { careLabel: buildCareLabel({ coverCode: 'X' }) }, 'vacuum_only'],
    ['no_safe_guide', { item: 'carpet', material: 'silk' }, 'water_sensitive_fibre'],
    ['no_safe_guide', { material: 'silk' }, 'no_safe_guide'],
  ])('%s with %j gives %s', (reason, answers, expectedTopic) => {
    expect(getStopTopic(buildStain(), reason, buildTriageDraft(answers))).toBe(expectedTopic);
  });

  test.each(['hazard', 'damage'] as const)('names a stop entry of kind %s', stopKind => {
    const stain = buildStopStain({ stopKind });

    expect(getStopTopic(stain, 'no_safe_guide', buildTriageDraft())).toBe(stopKind);
  });

  test('is dry_method for pet hair on a dry-clean-only item', () => {
    const stain = buildStain({ treatmentId: 'pet_hair' });
    const draft = buildTriageDraft({ dryCleanOnly: true });

    expect(getStopTopic(stain, 'dry_clean_only', draft)).toBe('dry_method');
  });
});

describe('findStopExplanation', () => {
  const content = buildContentWithTreatment({ noGuideAdvice: buildLocalText('Keep it dry') });

  test('returns the furnishing advice of a stop entry for a carpet', () => {
    const furnishing = buildLocalText('Call a professional');
    const stain = buildStopStain({ advice: { ...buildLocalText('Take it in'), furnishing } });

    expect(findStopExplanation(content, stain, 'mold', 'carpet')).toEqual(furnishing);
  });

  test.each([
    ['no_safe_guide', buildLocalText('Keep it dry')],
    ['dry_method', buildLocalText('Keep it dry')],
    ['water_sensitive_fibre', null],
    ['user_stop', null],
  ] as const)('for a treatable stain and topic %s returns %j', (topic, expectedText) => {
    expect(findStopExplanation(content, buildStain(), topic, 'washable')).toEqual(expectedText);
  });
});

describe('getExposureStatus', () => {
  test('is confirmed for a final case that sets humanExposure', () => {
    const stainCase = buildCase({ humanExposure: true });

    expect(getExposureStatus(stainCase, buildStopStain(), 'mold')).toBe('confirmed');
  });

  test('is confirmed before the exposure is stored', () => {
    expect(getExposureStatus(buildCase(), buildStain(), 'human_exposure')).toBe('confirmed');
  });

  test.each([
    ['hazard', 'possible'],
    ['damage', 'none'],
  ] as const)('for a stop entry of kind %s is %s', (stopKind, expectedStatus) => {
    const stain = buildStopStain({ stopKind });

    expect(getExposureStatus(buildCase(), stain, 'no_safe_guide')).toBe(expectedStatus);
  });
});

describe.each(['waterproof', 'down'] as const)('findItemCaution for %s', item => {
  test('returns the advice to wet-clean a textile', () => {
    expect(findItemCaution(buildCase({ item, fibres: ['polyester'] }))).toBe(item);
  });

  test('omits that advice for suede', () => {
    expect(findItemCaution(buildCase({ item, fibres: ['suede'] }))).toBeNull();
  });
});
