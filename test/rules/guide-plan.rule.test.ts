import { buildPlan } from '@/stains/rules/guide-plan.rule';
import { buildStep, buildStoredGuide } from '../support/case-builders';

const PLAN = buildPlan(buildStoredGuide().steps);

test('names the opening, each stage and the closing by their main steps', () => {
  expect(PLAN.map(stage => stage.mainSteps.map(step => step.id))).toEqual([
    ['blot'],
    ['dish_soap'],
    ['vinegar'],
    ['wash', 'dry'],
  ]);
});

test('marks the stages after the first check as optional', () => {
  expect(PLAN.map(stage => stage.isOptional)).toEqual([false, false, true, false]);
});

test('marks a stage that starts with a spot test', () => {
  expect(PLAN.map(stage => stage.hasSpotTest)).toEqual([false, false, true, false]);
});

test('includes the spot test and the soak range in the duration', () => {
  const [stage] = buildPlan([
    buildStep('spot_test', { timerSeconds: 600 }),
    buildStep('apply', { timerSeconds: 3600, maxTimerSeconds: 21_600 }),
    buildStep('rinse', { isFollowUp: true }),
  ]);

  expect(stage.duration).toEqual({ minimum: 75, maximum: 360 });
});

test('gives no duration for a stage that is a wash', () => {
  expect(buildPlan([buildStep('wash')])[0].duration).toBeNull();
});

test('omits an opening that only asks a question', () => {
  expect(buildPlan([buildStep('check', { section: 'opening', stageId: null })])).toEqual([]);
});
