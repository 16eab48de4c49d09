import type {
  CareLabel,
  CareLabelGuideReason,
  CareLabelStopReason,
} from '@/stains/interfaces/care-label.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getCareLabelResult } from '@/stains/rules/care-label.rule';
import { buildNewCase } from '@/stains/rules/new-case.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCareLabel } from '../support/answer-builders';
import { buildNewCaseInput, buildTriageDraft } from '../support/case-builders';
import {
  buildContent,
  buildContentWithTreatment,
  buildStages,
  buildVariant,
} from '../support/content-builders';

function getResult(
  label: Partial<CareLabel>,
  fields: Partial<TriageDraft>,
  content = buildContent()
) {
  const draft = buildTriageDraft({ material: null, careLabel: buildCareLabel(label), ...fields });
  const stainCase = buildNewCase(content, buildNewCaseInput({ draft }), getTimeAfter(0));
  return getCareLabelResult(content, stainCase);
}

test.each<[CareLabelStopReason, Partial<CareLabel>, Partial<TriageDraft>]>([
  ['stop_stain', { fibres: ['suede'] }, { stainId: 'mildew' }],
  ['specialist_material', { fibres: ['cotton', 'suede'] }, {}],
  ['specialist_material', { fibres: ['fur'] }, { stainId: null }],
  ['do_not_wash', { washInstruction: 'do_not_wash' }, {}],
  ['dry_clean_only', { washInstruction: 'dry_clean_only' }, {}],
  ['dry_clean_only', { fibres: ['cotton'] }, { dryCleanOnly: true }],
  ['cover_no_water', { coverCode: 'X' }, { item: 'upholstery' }],
  ['delicate', { fibres: ['cashmere', 'viscose'] }, { delicate: true }],
  ['water_sensitive', { fibres: ['jute'] }, { item: 'carpet' }],
])('returns the stop %s for the label %j with %j', (reason, label, fields) => {
  expect(getResult(label, fields)).toEqual({ kind: 'stop', reason });
});

test('returns the stop no_method when the fabric allows no stage for the stain', () => {
  const content = buildContentWithTreatment({
    variants: [buildVariant({ stages: buildStages(['oxygen_bleach']) })],
  });

  expect(getResult({ fibres: ['wool'] }, {}, content)).toEqual({
    kind: 'stop',
    reason: 'no_method',
  });
});

test.each<[CareLabelGuideReason, Partial<CareLabel>, Partial<TriageDraft>]>([
  ['known_fibres', { fibres: ['cotton', 'polyester', 'elastane'] }, {}],
  ['sensitive_fibre', { fibres: ['cotton', 'viscose'] }, {}],
  ['sensitive_fibre', { fibres: ['wool'], washInstruction: 'hand_wash' }, {}],
  ['unknown_fibre', { fibres: ['cotton', 'other'] }, {}],
  ['unknown_fibre', { washInstruction: 'machine_wash' }, {}],
  ['delicate_fabric', { fibres: ['cotton'], washInstruction: 'hand_wash' }, {}],
  ['rinse_only', { fibres: ['cotton'] }, { treated: true, treatedProducts: ['bleach'] }],
])('returns the guide %s for the label %j with %j', (reason, label, fields) => {
  expect(getResult(label, fields)).toEqual({ kind: 'guide', reason });
});

test('predicts no guide while the stain is missing', () => {
  expect(getResult({ fibres: ['cotton'] }, { stainId: null }).kind).toBe('open');
});
