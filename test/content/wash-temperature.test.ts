import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listSteps } from './support/guide-steps';

const COLORED: Partial<TriageAnswers> = { color: 'colored' };
const POLYCOTTON: Partial<TriageAnswers> = { material: 'blend', fibres: ['cotton', 'polyester'] };

test.each<[string, Partial<TriageAnswers>, number]>([
  ['cooking_oil', COLORED, 60],
  ['cooking_oil', POLYCOTTON, 60],
  ['cooking_oil', { excludedAgents: ['laundry_detergent'] }, 60],
  ['cooking_oil', { color: 'dark' }, 40],
  ['cooking_oil', { material: 'nylon' }, 40],
  ['lipstick', COLORED, 60],
  ['motor_oil', POLYCOTTON, 60],
  ['cooking_oil', { material: 'denim' }, 40],
  ['candle_wax', { color: 'white' }, 60],
  ['chocolate', COLORED, 30],
  ['grass', COLORED, 40],
  ['sweat', COLORED, 40],
  ['sweat', { excludedAgents: ['enzyme_detergent'] }, 30],
  ['coffee', COLORED, 60],
  ['red_wine', POLYCOTTON, 60],
  ['red_wine', { color: 'dark' }, 40],
  ['tomato_sauce', COLORED, 40],
  ['mustard', { color: 'white' }, 40],
  ['mustard', COLORED, 40],
])('the first wash of %s with %j is limited to %i °C', (stainId, answers, expectedCelsius) => {
  const [wash] = listSteps({ stainId, ...answers }).filter(step => step.kind === 'wash');

  expect(parseFloat(wash.amounts[0].metric.en)).toBe(expectedCelsius);
});

test.each(['chocolate', 'milky_coffee', 'gravy', 'ice_cream'])(
  '%s is washed cool, and then warm if a mark is left',
  stainId => {
    const washes = listSteps({ stainId }).filter(step => step.kind === 'wash');

    expect(washes.map(step => step.usesHeat)).toEqual([false, true]);
  }
);
