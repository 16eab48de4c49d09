import type { PreviewDriver } from '../../support/preview-driver';

type TriageInput = Parameters<PreviewDriver['submitTriage']>[0];

export const WINE_ON_WHITE_COTTON: TriageInput = {
  stainId: 'red_wine',
  material: 'cotton',
  color: 'white',
};
/** Opens red wine on white linen at its first timer, which is running. */
export const RUNNING_TIMER_QUERY = 'sample=1&tap=sample-0';
