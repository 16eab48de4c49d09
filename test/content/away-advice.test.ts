import { findAwayAdvice } from '@/stains/rules/away-advice.rule';
import { getStain } from '@/stains/rules/stain.rule';
import { buildTriageDraft } from '../support/case-builders';
import { content, treatableStains } from './support/bundled-content';
import { listViolations } from './support/violations';

function getAwayText(stainId: string): string {
  return findAwayAdvice(content, getStain(content, stainId), buildTriageDraft())?.text.en ?? '';
}

test('no stain whose first action forbids wetting it gets water', () => {
  const dryStains = treatableStains.filter(({ immediateActionId }) =>
    /Do not .*\bwet\b/.test(content.immediateActions[immediateActionId].en)
  );

  expect(listViolations(dryStains, ({ id }) => /cold water/i.test(getAwayText(id)))).toEqual([]);
});

test.each(['nail_polish', 'varnish', 'contact_glue', 'spray_paint'])(
  '%s is not left to harden',
  stainId => {
    expect(getAwayText(stainId)).toMatch(/^Lift off any excess/);
  }
);

test.each(['matcha', 'iron_supplement', 'rusty_water'])('%s gets water at once', stainId => {
  expect(getAwayText(stainId)).toContain('Cold water helps');
});

test('an item with concentrated detergent on it is taken off', () => {
  expect(getAwayText('detergent_spill')).toMatch(/^Take it off/);
});

test('an item that gets no guide gets no water', () => {
  const draft = buildTriageDraft({ item: 'waterproof', material: 'polyester' });

  const advice = findAwayAdvice(content, getStain(content, 'rusty_water'), draft);

  expect(advice).toBe(content.awayAdvice.cold_water.withoutWater);
});

test('a stain remover on the item cannot wait', () => {
  const draft = buildTriageDraft({ treated: true, treatedProducts: ['commercial_remover'] });

  expect(findAwayAdvice(content, getStain(content, 'grass'), draft)).toBeNull();
});

test('an item that gets no guide is not kept wet', () => {
  const draft = buildTriageDraft({ material: 'silk' });

  expect(findAwayAdvice(content, getStain(content, 'dye_transfer'), draft)).toBeNull();
});
