import type { ScreenState } from './screen-state';

export const STOP_STATES: ScreenState[] = [
  {
    name: 'stop-unknown-chemical',
    reachState: app => app.submitTriage({ stainId: 'general_unknown_chemical' }),
    expectedText: 'stop.titles.unknown_chemical',
  },
  {
    name: 'stop-dry-clean-only',
    reachState: app =>
      app.submitTriage({
        stainId: 'coffee',
        material: 'wool',
        switches: ['condition.dryCleanOnly'],
      }),
    expectedText: 'stop.titles.dry_clean_only',
  },
  {
    name: 'stop-delicate',
    reachState: app =>
      app.submitTriage({ stainId: 'red_wine', material: 'silk', switches: ['condition.delicate'] }),
    expectedText: 'stop.titles.delicate',
  },
  {
    name: 'stop-mold',
    query: 'sample=6&tap=sample-2',
    isMainFlow: true,
    expectedText: 'stop.titles.mold',
  },
  {
    name: 'stop-fire-damage',
    reachState: app => app.submitTriage({ stainId: 'general_fire_damage', material: 'cotton' }),
    expectedText: 'stop.titles.fire_damage',
  },
  {
    name: 'stop-spot-test-failed',
    async reachState(app) {
      await app.startGuide({ stainId: 'cooking_oil', material: 'unknown' });
      await app.advanceUntilButton('guide.answers.failed', 'stain_remains');
      await app.pressButton('guide.answers.failed');
    },
    expectedText: 'stop.titles.spot_test_failed',
  },
  {
    name: 'stop-user-stop',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.pressButton('guide.stop');
      await app.pressButton('guide.stopConfirm');
    },
    expectedText: 'stop.titles.user_stop',
  },
  {
    name: 'stop-no-safe-guide',
    reachState: app => app.submitTriage({ stainId: 'ballpoint_ink', material: 'silk' }),
    expectedText: 'stop.titles.no_safe_guide',
  },
  {
    name: 'stop-human-exposure',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.pressButton('exposure.question');
      await app.pressButton('exposure.confirm');
    },
    expectedText: 'stop.titles.human_exposure',
  },
  {
    name: 'stop-named-hazard',
    reachState: app => app.submitTriage({ stainId: 'petrol', material: 'denim' }),
    expectedText: 'stop.titles.hazard',
  },
  {
    name: 'stop-damage',
    reachState: app => app.submitTriage({ stainId: 'bleach_damage', material: 'cotton' }),
    expectedText: 'stop.titles.damage',
  },
];
