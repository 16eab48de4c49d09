import type { CleaningAgent, TreatedCode } from '@/stains/interfaces/codes.interface';
import { getResidueCode } from '@/stains/rules/residue.rule';
import { buildCase, buildCaseAtStep } from '../support/case-builders';

test('returns null for an untreated stain', () => {
  expect(getResidueCode(buildCase())).toBeNull();
});

test.each<[CleaningAgent, TreatedCode | null]>([
  ['ice', null],
  ['absorbent', null],
  ['enzyme_detergent', 'soap'],
  ['oxygen_bleach', 'commercial_remover'],
  ['vinegar', 'unknown'],
  ['peroxide', 'unknown'],
  ['alcohol', 'unknown'],
  ['acetone', 'unknown'],
])('maps the agent %s to %s', (agent, expectedCode) => {
  expect(getResidueCode(buildCase({ usedAgents: [agent] }))).toBe(expectedCode);
});

test('returns water after a rinse without an agent', () => {
  expect(getResidueCode({ ...buildCaseAtStep('check'), usedAgents: [] })).toBe('water');
});

test('keeps an earlier product that has a higher risk than the used agents', () => {
  const stainCase = buildCaseAtStep('check', { treatedWith: 'commercial_remover' });

  expect(getResidueCode(stainCase)).toBe('commercial_remover');
});

test('keeps the agents of the guide until its closing wash is completed', () => {
  expect(getResidueCode(buildCaseAtStep('wash'))).toBe('unknown');
});

test('returns soap after the closing wash', () => {
  expect(getResidueCode(buildCaseAtStep('dry'))).toBe('soap');
});

test.each<TreatedCode>(['bleach', 'unknown'])(
  'keeps the answer %s after the closing wash',
  code => {
    expect(getResidueCode({ ...buildCaseAtStep(null), treatedWith: code })).toBe(code);
  }
);
