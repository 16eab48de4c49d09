import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getFavouriteGuideId } from '@/stains/rules/favourite.rule';
import { buildTriageDraft } from '../support/case-builders';

// The ids are stored, so these literals change only together with a migration.
test.each<[Partial<TriageDraft>, string]>([
  [{ material: null }, 'coffee.washable.cotton.colored.fresh'],
  [{ item: 'washable', color: 'colored', fresh: true }, 'coffee.washable.cotton.colored.fresh'],
  [{ treated: false, treatedProducts: ['salt'] }, 'coffee.washable.cotton.colored.fresh'],
  [{ material: 'wool', color: 'white', fresh: false }, 'coffee.washable.wool.white.old'],
  [{ item: 'down', material: null }, 'coffee.down.polyester.colored.fresh'],
  [{ item: 'mattress', material: null }, 'coffee.mattress.unknown.colored.fresh'],
  [{ delicate: true, heatExposed: true }, 'coffee.washable.cotton.colored.fresh.delicate.heat'],
  [
    { treated: true, treatedProducts: ['vinegar', 'salt'] },
    'coffee.washable.cotton.colored.fresh.treated.salt+vinegar',
  ],
  [
    {
      careLabel: { fibres: ['elastane', 'cotton'], washInstruction: 'hand_wash', coverCode: null },
    },
    'coffee.washable.cotton.colored.fresh.cotton+elastane:hand_wash:',
  ],
])('getFavouriteGuideId for %j is %s', (answers, expectedId) => {
  expect(getFavouriteGuideId(buildTriageDraft(answers))).toBe(expectedId);
});
