import { expect, test } from '@playwright/test';
import { LANGUAGES } from '@/interfaces/locale.interface';
import { getBundledContent } from '../../dev/bundled-content';

const REGION_BY_UNIT_SYSTEM = { metric: 'GB', us: 'US' };

test.use({ viewport: { width: 390, height: 844 }, contextOptions: { reducedMotion: 'reduce' } });

for (const language of LANGUAGES) {
  for (const [unitSystem, region] of Object.entries(REGION_BY_UNIT_SYSTEM)) {
    test(
      `each step fits above its buttons in ${language} with ${unitSystem} units`,
      { tag: '@matrix' },
      async ({ page }) => {
        await page.goto(`/step-fit.html?lang=${language}&region=${region}`);

        const freeHeights: Record<string, number> = JSON.parse(
          await page.getByTestId('free-heights').innerText()
        );

        expect({
          unmeasuredIds: Object.keys(getBundledContent().steps).filter(id => !(id in freeHeights)),
          overflows: Object.entries(freeHeights)
            .filter(([, height]) => height < 0)
            .map(([name, height]) => `${name}: ${-height} dp`),
        }).toEqual({ unmeasuredIds: [], overflows: [] });
      }
    );
  }
}
