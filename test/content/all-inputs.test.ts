import { MATERIAL_CODES } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageResult } from '@/stains/interfaces/triage.interface';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/content-builders';
import { content, treatableStains } from './support/bundled-content';
import { FORM_INPUTS, getVariantId } from './support/scenarios';
import { listViolations } from './support/violations';

/** Serializes the parts of result that must depend on the treatment and not on the entry. */
function serializeResult(result: TriageResult): string {
  if (result.kind === 'stop') {
    return result.reason;
  }
  const { guide, warnings } = result;
  return `${getVariantId(guide)} ${guide.steps.map(step => step.id)} ${warnings}`;
}

/** Evaluates every input for stain and keeps only what the tests read, to bound memory. */
function summarizeResults(stain: StainEntry) {
  const results = FORM_INPUTS.map(input =>
    evaluateTriage(content, { ...input, stainId: stain.id })
  );
  const stops = results.filter(result => result.kind === 'stop');
  const guides = results.filter(result => result.kind === 'guide').map(result => result.guide);
  const action = content.immediateActions[stain.immediateActionId];
  return {
    id: stain.id,
    stain,
    treatmentId: stain.stopCause ? null : stain.treatmentId,
    stopReasons: [...new Set(stops.map(stop => stop.reason))],
    hasGuide: guides.length > 0,
    hasEmptyGuide: guides.some(guide => guide.steps.length === 0),
    hasWrongAction: [...stops, ...guides].some(item => item.immediateAction !== action),
    serializedResults: results.map(serializeResult).join('\n'),
  };
}

const summaries = content.stains.map(summarizeResults);
const treatableSummaries = summaries.filter(summary => summary.treatmentId !== null);

test('every result carries the first action of its entry', () => {
  expect(listViolations(summaries, summary => summary.hasWrongAction)).toEqual([]);
});

test('no guide is empty', () => {
  expect(listViolations(summaries, summary => summary.hasEmptyGuide)).toEqual([]);
});

test('a stop entry stops with its own reason for every input', () => {
  const violations = listViolations(
    summaries,
    ({ stain, hasGuide, stopReasons }) =>
      stain.stopCause && (hasGuide || stopReasons.some(reason => reason !== stain.stopReason))
  );

  expect(violations).toEqual([]);
});

test('all entries of a treatment get the same result for every input', () => {
  const violations = listViolations(treatableSummaries, summary => {
    const first = treatableSummaries.find(({ treatmentId }) => treatmentId === summary.treatmentId);
    return summary.serializedResults !== first?.serializedResults;
  });

  expect(violations).toEqual([]);
});

test('a treatment has noGuideAdvice exactly when some input has no guide', () => {
  const violations = listViolations(treatableSummaries, ({ stain, stopReasons }) => {
    const hasAdvice = getFirstAid(content, stain).noGuideAdvice !== null;
    return hasAdvice !== stopReasons.includes('no_safe_guide');
  });

  expect(violations).toEqual([]);
});

test('at least 90% of the pairs of treatable entry and material have a guide', () => {
  const results = treatableStains.flatMap(stain =>
    MATERIAL_CODES.map(material =>
      evaluateTriage(content, buildTriageAnswers({ stainId: stain.id, material }))
    )
  );

  const guideCount = results.filter(result => result.kind === 'guide').length;

  expect(guideCount / results.length).toBeGreaterThanOrEqual(0.9);
});
