import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('the phone frame passes its URL parameters to the app', async ({ page }) => {
  await page.goto('/?lang=ru');
  const frame = page.frameLocator('iframe');
  await frame.getByRole('heading').first().waitFor();

  await expect(frame.getByText('Что-то пролили?')).toBeVisible();
});

// The app fixture fails these tests on a React warning.

test('a whole guide renders without a warning', async ({ app }) => {
  await app.openApp();

  await app.startGuide({ stainId: 'coffee', material: 'cotton' });
  await app.finishGuide('removed');

  await expect(app.getVisibleText('result.titles.removed')).toBeVisible();
});

test('the tabs and the pages that they open render without a warning', async ({ app, page }) => {
  await app.openApp('sample=6');

  await app.openTab('tabs.library');
  await app.openTab('tabs.favourites');
  await app.pressStainRow('grass');
  await app.pressButton('common.back');
  await app.openCaseDetail('coffee');
  await app.addPhoto();
  await app.pressButton('common.back');
  await app.openTab('tabs.home');
  await app.pressButton('settings.title');
  await app.pressButton('settings.deleteAll');

  await expect(page.getByRole('dialog')).toBeVisible();
});
