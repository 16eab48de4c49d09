import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import { listForbiddenAgents } from '@/stains/rules/guide-builder.rule';
import {
  EXAMPLE_STAIN_IDS,
  listForbiddenStains,
  listTreatedStains,
} from '@/stains/rules/product-stains.rule';
import { getAgentLimits, sortMarkets } from '@/stains/rules/product.rule';
import { content } from '../content/support/bundled-content';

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
  test.each(CLEANING_AGENTS)('lists only stains whose treatment uses %s', agent => {
    const treatedStains = listTreatedStains(content, agent).filter(
      stain =>
        !listForbiddenAgents(content, stain).includes(agent) &&
        content.treatments[stain.treatmentId].variants
          .flatMap(variant => variant.stages)
          .flatMap(stage => stage.stepIds)
          .some(id => content.steps[id].cleaningAgent === agent)
    );

    expect(treatedStains.map(stain => stain.id)).toEqual(EXAMPLE_STAIN_IDS[agent]);
  });

  test('lists ink, marker and resin first for alcohol', () => {
    const stainIds = listTreatedStains(content, 'alcohol').map(stain => stain.id);

    expect(stainIds.slice(0, 3)).toEqual(['ballpoint_ink', 'permanent_marker', 'tree_resin']);
  });
});

test.each([
  ['oxygen_bleach', 'general_rust'],
  ['washing_powder', 'general_rust'],
  ['glycerin', 'potassium_permanganate'],
] as const)('listForbiddenStains for %s includes %s', (agent, stainId) => {
  expect(listForbiddenStains(content, agent).map(({ id }) => id)).toContain(stainId);
});
