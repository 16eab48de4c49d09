import { findGuide } from '@/stains/rules/guide-builder.rule';
import { findAnswersForGuide } from '@/stains/rules/preview.rule';
import { content } from './support/bundled-content';
import { listScenarios } from './support/scenarios';
import { listViolations } from './support/violations';

test('every guide that Triage can select can be previewed again from its id', () => {
  const guideIds = listScenarios()
    .filter(scenario => !scenario.isAlternative)
    .map(scenario => scenario.guide.id);

  const violations = listViolations(
    Array.from(new Set(guideIds), id => ({ id, guide: findGuide(content, id) })),
    ({ guide }) => guide === null || findAnswersForGuide(content, guide) === null
  );

  expect(violations).toEqual([]);
});
