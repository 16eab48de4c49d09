import { expect, type Locator } from '@playwright/test';
import { test } from '../support/fixtures';

/** Holds the pointer still before the release, so that the drag ends without velocity. */
async function dragDown(locator: Locator, distance: number): Promise<void> {
  const { mouse, clock } = locator.page();
  await locator.hover();
  const box = (await locator.boundingBox())!;
  const x = box.x + box.width / 2;
  const endY = box.y + box.height / 2 + distance;
  await mouse.down();
  await mouse.move(x, endY, { steps: 20 });
  await clock.runFor(200);
  await mouse.move(x, endY);
  await mouse.up();
  await clock.runFor(500);
}

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('sample=6');
    await app.pressButton('settings.title');
    await app.pressButton('settings.deleteAll');
  });

  test('closes after a long drag', async ({ page }) => {
    await dragDown(page.getByRole('dialog').getByRole('heading'), 180);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('returns to its position after a short drag', async ({ page }) => {
    const heading = page.getByRole('dialog').getByRole('heading');
    await heading.hover();
    const initialBox = await heading.boundingBox();

    await dragDown(heading, 60);

    await expect.poll(() => heading.boundingBox()).toEqual(initialBox);
  });

  test('does not press the button on which a drag starts', async ({ app }) => {
    await dragDown(app.getControl('button', 'settings.deleteConfirm'), 60);
    await app.pressButton('common.close');

    await expect(app.getVisibleText('settings.deleted')).toBeHidden();
  });
});

for (const tab of ['home', 'library', 'history', 'favourites'] as const) {
  test(`pressing the current ${tab} tab scrolls it to the top`, async ({ app, page }) => {
    const getScrollOffset = () =>
      page
        .locator('div')
        .evaluateAll(elements => Math.max(...elements.map(element => element.scrollTop)));
    await page.setViewportSize({ width: 320, height: 568 });
    await app.openApp('sample=20&fontScale=2');
    await app.openTab(`tabs.${tab}`);
    await page.mouse.move(160, 420);
    // A wheel event has no effect until the rows are loaded.
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      expect(await getScrollOffset()).toBeGreaterThan(0);
    }).toPass();

    await app.openTab(`tabs.${tab}`);

    await expect.poll(getScrollOffset).toBe(0);
  });
}
