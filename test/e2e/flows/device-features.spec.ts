import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a 5:00 timer shows 4:00 after a reload one minute later', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-08T10:00:00');
  await app.openApp();
  await app.startGuide({ stainId: 'coffee', material: 'unknown' });
  await app.advanceUntilButton('timer.start');
  await app.pressButton('timer.start');
  await app.getControl('button', 'timer.pause').waitFor();

  await page.clock.setFixedTime('2027-01-08T10:01:00');
  await page.reload();

  await expect(page.getByText('4:00')).toBeVisible();
});

test('a swipe removes a favourite', async ({ app, page }) => {
  await app.openApp();
  await app.pressRow('home.commonStains.grass');
  await app.pressButton('favourites.add');
  await app.pressButton('common.back');
  await app.openTab('tabs.favourites');

  await app.dragRowLeft('grass', 220);
  await page.mouse.up();

  await expect(app.getVisibleText('favourites.empty')).toBeVisible();
});

test('a tap on a favourite opens its entry', async ({ app }) => {
  await app.openApp('sample=1');
  await app.openTab('tabs.favourites');

  await app.pressStainRow('grass');

  await expect(app.getControl('button', 'entry.start')).toBeVisible();
});

test('a picked photo is shown after a reload', async ({ app, page }) => {
  await app.openApp();
  await app.submitTriage({ stainId: 'tea', material: 'cotton' });
  await app.pressButton('immediateAction.pause');
  await app.pressStainRow('tea');
  await app.addPhoto();

  await page.reload();
  await app.pressStainRow('tea');

  await expect(app.getControl('button', 'photo.view').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600
  );
});
