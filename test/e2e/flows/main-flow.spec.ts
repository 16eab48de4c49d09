import { expect } from '@playwright/test';
import { LANGUAGES } from '@/interfaces/locale.interface';
import { test } from '../support/fixtures';
import type { PreviewDriver } from '../support/preview-driver';

for (const locale of LANGUAGES) {
  test.describe(`browser language ${locale}`, () => {
    test.use({ locale });

    test('a completed case is on Home after a reload', async ({ app, page }) => {
      await app.openApp();
      await app.pressButton('common.newStain');
      await app.selectRadio('causes.drink');
      await app.selectRadio('materials.cotton');
      await app.pressButton('triage.submit');
      await app.pressButton('immediateAction.start');
      await app.pressButton('guide.startSteps');
      await app.finishGuide('removed');
      await app.getVisibleText('result.titles.removed').waitFor();

      await page.reload();

      await expect(app.getRow(app.getStainTitle('general_drink'))).toContainText(
        app.getText('outcomes.removed')
      );
    });
  });
}

test('a whole guide works offline without a request', async ({ app, page, context }) => {
  await app.openApp();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await app.startGuide({ stainId: 'coffee', material: 'cotton' });
  await app.finishGuide('removed');
  await app.getVisibleText('result.titles.removed').waitFor();

  expect(requestedUrls).toEqual([]);
});

test('submitting Triage too early scrolls to the missing answer', async ({ app }) => {
  await app.openApp();

  await app.submitTriage({ stainId: 'coffee' });

  await expect(app.getVisibleText('triage.missing.material')).toBeInViewport();
});

test.describe('on returning from the care label to Triage', () => {
  // Without the scroll animation, no assertion can see an intermediate offset.
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

  async function applyCareLabel(app: PreviewDriver): Promise<void> {
    await app.pressButton('triage.readLabel');
    await app.toggleCheckbox('careLabel.fibres.viscose');
    await app.pressButton('careLabel.apply');
  }

  test('the result of the label is in view', async ({ app }) => {
    await app.openApp();
    await app.fillTriage({ stainId: 'coffee' });

    await applyCareLabel(app);

    await expect(app.getControl('button', 'careLabel.edit')).toBeInViewport();
  });

  test('a missing cause is in view', async ({ app }) => {
    await app.openApp();
    await app.pressButton('common.newStain');

    await applyCareLabel(app);

    await expect(app.getVisibleText('triage.causeQuestion')).toBeInViewport();
  });
});

test('a double tap on "Next step" advances one step', async ({ app, page }) => {
  const progressBar = page.getByRole('progressbar');
  await app.openApp();
  await app.startGuide({ stainId: 'coffee', material: 'cotton' });
  await app.getControl('button', 'guide.next').hover();
  // On a paused clock, the taps stay within the double-tap timeout on a machine of any speed.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  await app.getControl('button', 'guide.next').click();
  await expect(async () => {
    await page.clock.runFor(5);
    expect(await progressBar.getAttribute('aria-valuenow')).toBe('1');
  }).toPass();
  await app.pressButton('guide.next');
  await page.clock.resume();
  await app.pressButton('guide.previous');

  await expect(progressBar).toHaveAttribute('aria-valuenow', '0');
});

test('the safety line needs no scrolling on the first run', async ({ app }) => {
  await app.openApp();

  await expect(app.getVisibleText('home.safetyLine')).toBeInViewport({ ratio: 1 });
});
