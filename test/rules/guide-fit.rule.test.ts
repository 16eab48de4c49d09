import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listFitReasons, type FitReason } from '@/stains/rules/guide-fit.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildTriageAnswers } from '../support/answer-builders';

test.each<[Partial<TriageAnswers>, FitReason[]]>([
  [{}, []],
  [{ item: 'carpet' }, ['surface_item']],
  [{ item: 'down' }, ['special_item']],
  [{ material: 'wool' }, ['protein_fibre']],
  [{ material: 'denim' }, ['fibre']],
  [{ material: 'unknown' }, ['unknown_fabric']],
  [{ delicate: true }, ['delicate']],
  [{ color: 'white' }, ['white']],
  [{ color: 'colored' }, []],
  [{ color: 'dark' }, ['dark']],
  [{ fresh: false }, ['age']],
  [{ heatExposed: true }, ['heat']],
  [{ treatedWith: 'commercial_remover', treatedProducts: ['vinegar'] }, ['earlier_product']],
  [{ previousAgents: ['laundry_detergent'] }, ['earlier_attempt']],
  [{ treatedWith: 'bleach', color: 'white' }, ['reactive_product']],
  [{ material: 'wool', color: 'white' }, ['protein_fibre']],
])('red wine with %j has the reasons %j', (overrides, expectedReasons) => {
  const answers = buildTriageAnswers({ stainId: 'red_wine', ...overrides });

  expect(listFitReasons(getBundledContent(), answers)).toEqual(expectedReasons);
});

test('omits an answer that changes no step', () => {
  expect(listFitReasons(FAKE_CONTENT, buildTriageAnswers({ fresh: false }))).toEqual([]);
});
