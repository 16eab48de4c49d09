import { expect, test as base } from '@playwright/test';
import { PreviewDriver } from './preview-driver';

/** Adds the app fixture, which fails the test if the page logs an error or throws. */
export const test = base.extend<{ app: PreviewDriver }>({
  app: async ({ page, locale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.clock.install();
    await runTest(new PreviewDriver(page, locale === 'ru' ? 'ru' : 'en'));
    expect(errors.filter(error => !error.includes('Injected fault'))).toEqual([]);
  },
});
