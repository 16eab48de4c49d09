import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ALL_STATES } from './states/all-states';
import { getExpectedElement } from './states/screen-state';
import { test } from './support/fixtures';
import { findBrokenWords, findSmallTargets } from './support/layout-checks';

const ENGLISH_LIGHT = {
  locale: 'en',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
} as const;
const RUSSIAN_DARK = {
  locale: 'ru',
  colorScheme: 'dark',
  viewport: { width: 320, height: 568 },
} as const;
const LARGE_TEXT_STATES = ALL_STATES.filter(state => state.isMainFlow || state.hasLargeTextCheck);

const CONFIGURATIONS = [
  { name: 'en-light', options: ENGLISH_LIGHT, fontScale: 1, states: ALL_STATES },
  { name: 'ru-dark', options: RUSSIAN_DARK, fontScale: 1, states: ALL_STATES },
  {
    name: 'ru-large-text',
    options: { ...ENGLISH_LIGHT, locale: 'ru' },
    fontScale: 2,
    states: LARGE_TEXT_STATES,
  },
];

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

for (const { name, options, fontScale, states } of CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(options);

    for (const state of states) {
      // `npm test` runs the main flow on the smallest screen, and `npm run test:matrix` the rest.
      const tag = state.isMainFlow && name === 'ru-dark' ? [] : ['@matrix'];

      test(`${state.name} is accessible`, { tag }, async ({ app, page }) => {
        await page.clock.install({ time: '2027-01-08T14:30:00' });
        await app.openApp(`fontScale=${fontScale}&${state.query ?? ''}`);
        const expectedElement = getExpectedElement(state, app);
        if (state.reachState) {
          await expect(expectedElement, 'must be absent before reachState').toBeHidden();
          await state.reachState(app);
        }
        await expectedElement.waitFor();

        const { violations } = await new AxeBuilder({ page })
          // Runs every rule, but builds no report for the elements that pass.
          .options({ resultTypes: ['violations'] })
          .withTags(WCAG_TAGS)
          .setLegacyMode()
          .analyze();
        await expectedElement.scrollIntoViewIfNeeded();
        await page.screenshot({ path: `screenshots/${name}/${state.name}.png` });

        expect({
          axeViolations: violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          smallTargets: await page.evaluate(findSmallTargets),
          brokenWords: await page.evaluate(findBrokenWords),
        }).toEqual({ axeViolations: [], smallTargets: [], brokenWords: [] });
      });
    }
  });
}
