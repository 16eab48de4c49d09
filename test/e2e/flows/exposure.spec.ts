import { expect } from '@playwright/test';
import { getExpectedElement, type ScreenState } from '../states/screen-state';
import { test } from '../support/fixtures';

const PAGES: ScreenState[] = [
  {
    name: 'Triage',
    reachState: app => app.pressButton('common.newStain'),
    expectedText: 'triage.submit',
  },
  {
    name: 'Immediate Action',
    reachState: app => app.submitTriage({ stainId: 'coffee', material: 'cotton' }),
    expectedText: 'immediateAction.start',
  },
  { name: 'Guide', query: 'sample=6&tap=sample-0', expectedText: 'timer.pause' },
  { name: 'Resume check', query: 'sample=6&tap=sample-3', expectedText: 'resume.answerAgain' },
  { name: 'Stop', query: 'sample=6&tap=sample-2', expectedText: 'stop.titles.mold' },
];

test.use({ viewport: { width: 390, height: 844 } });

for (const state of PAGES) {
  test(`the exposure button is in the viewport on ${state.name}`, async ({ app }) => {
    await app.openApp(state.query);
    await state.reachState?.(app);
    await getExpectedElement(state, app).waitFor();

    await expect(app.getControl('button', 'exposure.question')).toBeInViewport({ ratio: 1 });
  });
}
