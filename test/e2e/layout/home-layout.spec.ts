import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.use({ locale: 'ru', viewport: { width: 320, height: 568 } });

test('the centre tab does not cover the safety line on the first run', async ({ app }) => {
  await app.openApp();
  await app.getVisibleText('home.noFavourites').waitFor();
  await app.getControl('progressbar', 'common.loading').waitFor({ state: 'detached' });

  const lineBox = (await app.getVisibleText('home.safetyLine').boundingBox())!;
  const tabBox = (await app.getControl('button', 'common.newStain').boundingBox())!;

  expect(lineBox.y + lineBox.height).toBeLessThanOrEqual(tabBox.y);
});
