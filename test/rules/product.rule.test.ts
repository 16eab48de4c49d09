import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import {
  EXAMPLE_STAIN_IDS,
  listForbiddenStains,
  listTreatedStains,
} from '@/stains/rules/product-stains.rule';
import { getAgentLimits, sortMarkets } from '@/stains/rules/product.rule';
import { findStain } from '@/stains/rules/stain.rule';
import { content } from '../content/support/bundled-content';
import { buildContent, buildStain } from '../support/content-builders';

test.each([
  ['US', 'ru', ['us', 'uk', 'russia']],
  ['RU', 'en', ['russia', 'us', 'uk']],
  ['KZ', 'ru', ['russia', 'us', 'uk']],
  [null, 'en', ['uk', 'us', 'russia']],
] as const)('sortMarkets(%s, %s) returns %j', (countryCode, language, expected) => {
  expect(sortMarkets(countryCode, language)).toEqual(expected);
});

describe('getAgentLimits', () => {
  test('lists the materials that forbid the agent', () => {
    expect(getAgentLimits('vinegar').fabrics).toEqual(['silk', 'blend', 'unknown', 'delicate']);
  });

  test('lists the items that forbid the agent', () => {
    expect(getAgentLimits('absorbent').items).toEqual(['waterproof', 'flame_resistant']);
  });

  test('lists elastane instead of denim for acetone', () => {
    const { fabrics } = getAgentLimits('acetone');

    expect(fabrics).toContain('elastane');
    expect(fabrics).not.toContain('denim');
  });

  test('does not list cotton for an agent that clothes forbid', () => {
    expect(getAgentLimits('enzyme_cleaner').fabrics).not.toContain('cotton');
  });

  test('forbids peroxide on dark fabric', () => {
    expect(getAgentLimits('peroxide').isForbiddenOnDark).toBe(true);
  });

  test('lists what reacts with a possible ingredient', () => {
    expect(getAgentLimits('washing_powder').reactiveProductIds).toContain('vinegar');
  });
});

describe('listTreatedStains', () => {
  test('omits an entry that forbids the agent of its treatment', () => {
    const stains = [buildStain(), buildStain({ id: 'tea', forbiddenAgents: ['dish_soap'] })];

    expect(listTreatedStains(buildContent({ stains }), 'dish_soap')).toEqual([stains[0]]);
  });

  test('has a bundled example for every agent', () => {
    expect(CLEANING_AGENTS.filter(agent => listTreatedStains(content, agent).length === 0)).toEqual(
      []
    );
  });

  test('takes its examples from bundled entries', () => {
    expect(EXAMPLE_STAIN_IDS.filter(id => findStain(content, id) === null)).toEqual([]);
  });
});

test.each([
  ['oxygen_bleach', 'general_rust'],
  ['washing_powder', 'general_rust'],
  ['glycerin', 'potassium_permanganate'],
] as const)('listForbiddenStains for %s includes %s', (agent, stainId) => {
  expect(listForbiddenStains(content, agent).map(({ id }) => id)).toContain(stainId);
});
