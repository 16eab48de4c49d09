import { setAgentMissing } from '@/stains/rules/preferences.rule';

describe.each(['baking_soda', 'dry_baking_soda'] as const)('setAgentMissing for %s', agent => {
  test('adds both agents of the product', () => {
    expect(setAgentMissing(['ice'], agent, true)).toEqual([
      'ice',
      'baking_soda',
      'dry_baking_soda',
    ]);
  });

  test('removes both agents of the product', () => {
    expect(setAgentMissing(['baking_soda', 'dry_baking_soda', 'ice'], agent, false)).toEqual([
      'ice',
    ]);
  });
});
