import { getBundledContent } from '../../../dev/bundled-content';
import type { PreviewDriver } from '../support/preview-driver';
import type { ScreenState } from './screen-state';

async function confirmExposure(app: PreviewDriver) {
  await app.pressButton('exposure.question');
  await app.pressControl(
    app
      .getControl('button', 'exposure.confirm')
      .or(app.getControl('button', 'exposure.shortConfirm'))
  );
}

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
    name: 'stop-dry-method',
    reachState: app =>
      app.submitTriage({
        stainId: 'pet_hair',
        material: 'wool',
        switches: ['condition.dryCleanOnly'],
      }),
    expectedText: 'stop.titles.dry_method',
  },
  {
    name: 'stop-item-caution',
    reachState: app =>
      app.submitTriage({ stainId: 'nail_polish', item: 'down', material: 'nylon' }),
    expectedText: 'itemCautions.down',
  },
  {
    name: 'stop-unknown-fabric',
    reachState: app => app.submitTriage({ stainId: 'permanent_marker', item: 'upholstery' }),
    expectedText: 'stop.chooseFabricHint',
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
      await app.startGuide({ stainId: 'toothpaste', material: 'unknown' });
      await app.advanceUntilButton('guide.answers.failed');
      await app.pressButton('guide.answers.failed');
    },
    expectedText: 'stop.titles.spot_test_failed',
  },
  {
    name: 'stop-user-stop',
    query: 'sample=6&tap=sample-0',
    async reachState(app) {
      await app.pressButton('guide.menu');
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
    reachState: confirmExposure,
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
  {
    name: 'stop-water-sensitive-carpet',
    reachState: app => app.submitTriage({ stainId: 'red_wine', item: 'carpet', material: 'jute' }),
    expectedText: 'stop.titles.water_sensitive_fibre',
  },
  {
    name: 'stop-summary',
    reachState: app =>
      app.submitTriage({
        stainId: 'red_wine',
        item: 'upholstery',
        material: 'leather',
        treatedWith: 'salt',
      }),
    expectedText: 'share.summary',
  },
  {
    name: 'stop-condition-on-sofa',
    async reachState(app) {
      const label = getBundledContent().stopConditions.colour_runs.text[app.language];
      await app.startGuide({ stainId: 'red_wine', item: 'upholstery', color: 'colored' });
      const stopButton = app.page.getByRole('button', { name: label });
      await app.advanceUntilVisible(stopButton, 'no');
      await app.pressControl(stopButton);
    },
    expectedText: 'stop.actions.sponge_off',
  },
  {
    name: 'stop-exposure-notice',
    query: 'sample=6&tap=sample-2',
    hasLargeTextCheck: true,
    reachState: app => app.pressButton('exposure.question'),
    expectedText: 'exposure.title',
  },
  {
    name: 'stop-mold-with-exposure',
    query: 'sample=6&tap=sample-2',
    reachState: confirmExposure,
    expectedText: 'stop.itemAction',
  },
  {
    name: 'case-detail-exposure',
    query: 'sample=6&tap=sample-2',
    async reachState(app) {
      await confirmExposure(app);
      await app.pressButton('common.backToHome');
      await app.openCaseDetail('general_mold');
    },
    expectedText: 'exposure.confirmedTitle',
  },
];
