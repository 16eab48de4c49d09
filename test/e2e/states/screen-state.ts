import type { Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { PreviewDriver } from '../support/preview-driver';

/**
 * The key of a text, or another element, that only the last action of reachState makes visible.
 * It is scrolled into view.
 */
type Expectation =
  | { expectedText: ParseKeys }
  | { getExpectedElement(app: PreviewDriver): Locator };

export type ScreenState = Expectation & {
  name: string;
  /** URL parameters of the preview. */
  query?: string;
  /** The usual state of a screen that most users see. Part of `npm test`. */
  isMainFlow?: boolean;
  /** Also checked with text at 200%, as every state with isMainFlow is. */
  hasLargeTextCheck?: boolean;
  reachState?(app: PreviewDriver): Promise<unknown>;
};

export function getExpectedElement(state: ScreenState, app: PreviewDriver): Locator {
  return 'expectedText' in state
    ? app.getVisibleText(state.expectedText)
    : state.getExpectedElement(app);
}
