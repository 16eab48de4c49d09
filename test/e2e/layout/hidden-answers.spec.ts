import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

// These need a browser: Testing Library's queries also match the children of a hidden Activity.

test.beforeEach(({ app }) => app.openApp());

for (const key of [
  'items.upholstery',
  'items.carpet',
  'items.mattress',
  'condition.old',
] as const) {
  test(`${key} is hidden until a cause replaces a whole-load entry`, async ({ app }) => {
    await app.fillTriage({ stainId: 'dye_run_load' });
    await expect(app.getControl('radio', key)).toBeHidden();

    await app.pressControl(app.getVisibleText('triage.change'));
    await app.selectRadio('causes.drink');

    await expect(app.getControl('radio', key)).toBeVisible();
  });
}

test('condition.antique is hidden until a carpet replaces a mattress', async ({ app }) => {
  await app.fillTriage({ stainId: 'coffee', item: 'mattress' });
  await expect(app.getControl('switch', 'condition.antique')).toBeHidden();

  await app.selectRadio('items.carpet');

  await expect(app.getControl('switch', 'condition.antique')).toBeVisible();
});
