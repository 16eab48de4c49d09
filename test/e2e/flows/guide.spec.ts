import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

/** The light value of the palette colour `primary`. */
const MAIN_BUTTON_COLOR = 'rgb(11, 31, 54)';
const RUNNING_TIMER_QUERY = 'sample=1&tap=sample-0';

test.use({ viewport: { width: 320, height: 568 } });

test('starting the timer is the main button until it runs', async ({ app }) => {
  await app.openApp(RUNNING_TIMER_QUERY);

  await app.pressButton('timer.reset');

  await expect(app.getControl('button', 'timer.start')).toHaveCSS(
    'background-color',
    MAIN_BUTTON_COLOR
  );
  await expect(app.getControl('button', 'guide.next')).not.toHaveCSS(
    'background-color',
    MAIN_BUTTON_COLOR
  );
});

test('"Next step" is the main button once the timer ends', async ({ app, page }) => {
  await app.openApp(RUNNING_TIMER_QUERY);

  await page.clock.fastForward('30:00');

  await expect(app.getControl('button', 'guide.next')).toHaveCSS(
    'background-color',
    MAIN_BUTTON_COLOR
  );
});

test('the note about denied notifications is in view', async ({ app }) => {
  await app.openApp(`${RUNNING_TIMER_QUERY}&deny=notifications`);

  await app.toggleSwitch('reminder.toggle');

  await expect(app.getVisibleText('reminder.shortDenied')).toBeInViewport({ ratio: 1 });
});

test('a step opens at its top after the previous one was scrolled', async ({ app }) => {
  await app.openApp(`${RUNNING_TIMER_QUERY}&fontScale=2`);
  await app.scrollToText('guide.skipProduct');

  await app.pressButton('guide.next');

  await expect(app.getVisibleText('guide.progress')).toBeInViewport({ ratio: 1 });
});

test('the reason to skip a product needs no scrolling', async ({ app, page }) => {
  await app.openApp();
  await app.startGuide({ stainId: 'ballpoint_ink', material: 'cotton' });

  await app.advanceUntilButton('guide.answers.passed');

  await expect(page.getByText(/^Skip this product if/)).toBeInViewport({ ratio: 1 });
});
