import type { ScreenState } from '../screen-state';
import { RUNNING_TIMER_QUERY } from './guide-inputs';

export const RESUME_STATES: ScreenState[] = [
  {
    name: 'guide-stale-answers',
    query: 'sample=6&tap=sample-3',
    expectedText: 'resume.titles.stale_answers',
  },
  {
    name: 'guide-updated',
    query: `${RUNNING_TIMER_QUERY}&fault=update`,
    async reachState(app) {
      // The product on the fabric is rinsed out first.
      await app.pressButton('guide.next');
      await app.page.getByRole('timer').waitFor({ state: 'detached' });
      await app.pressButton('guide.next');
    },
    expectedText: 'resume.titles.guide_updated',
  },
];
