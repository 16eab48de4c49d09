import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.use({ locale: 'ru', viewport: { width: 320, height: 568 } });

test.beforeEach(({ app }) => app.openApp());

test('a missing fabric is reported in view of the fabric tiles', async ({ app }) => {
  await app.submitTriage({ stainId: 'coffee' });

  await expect(app.getControl('radio', 'materials.cotton')).toBeInViewport({ ratio: 1 });
  await expect(app.getVisibleText('triage.missing.material')).toBeInViewport({ ratio: 1 });
});

test('the longest item label is at least 6 dp from the edge of its tile', async ({ app }) => {
  await app.fillTriage({ stainId: 'coffee' });

  const tileBox = await app.getControl('radio', 'items.upholstery').boundingBox();
  const labelBox = await app.getVisibleText('items.upholstery').boundingBox();

  expect(labelBox!.x - tileBox!.x).toBeGreaterThanOrEqual(6);
});

for (const [locale, width] of [
  ['en', 360],
  ['ru', 390],
] as const) {
  test.describe(`locale=${locale} at ${width} dp`, () => {
    test.use({ locale, viewport: { width, height: 800 } });

    test('the cause grid has four columns', async ({ app }) => {
      await app.pressButton('common.newStain');

      const firstBox = await app.getControl('radio', 'causes.food').boundingBox();
      const fourthBox = await app.getControl('radio', 'causes.protein').boundingBox();

      expect(fourthBox!.y).toBe(firstBox!.y);
    });
  });
}
