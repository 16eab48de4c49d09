import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

// These need a browser: Testing Library's queries also match the children of a hidden Activity.

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.fillTriage({ stainId: 'coffee', item: 'carpet' });
});

test('a carpet is not offered denim', async ({ app }) => {
  await expect(app.page.getByRole('radio', { name: 'Denim' })).toBeHidden();
});

test('clothes are offered denim again after a carpet', async ({ app }) => {
  await app.selectRadio('items.washable');

  await expect(app.page.getByRole('radio', { name: 'Denim' })).toBeVisible();
});
