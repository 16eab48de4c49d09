import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a partly visible filter scrolls into view when it is selected', async ({ app }) => {
  await app.openApp('sample=6');
  await app.openTab('tabs.history');
  const chip = app.getControl('radio', 'states.triage');
  await chip.waitFor();
  await expect(chip).not.toBeInViewport({ ratio: 0.99 });

  // click() would scroll the chip into view by itself.
  await chip.dispatchEvent('click');

  await expect(chip).toBeInViewport({ ratio: 0.99 });
});
