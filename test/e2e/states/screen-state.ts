import type { ParseKeys } from 'i18next';
import type { PreviewDriver } from '../support/preview-driver';

export interface ScreenState {
  name: string;
  /** URL parameters of the preview. */
  query?: string;
  /** Also checked with text at 200%. */
  isMainFlow?: boolean;
  reachState?(app: PreviewDriver): Promise<unknown>;
  /** Key of a text that is visible in this state. It is scrolled into view. */
  expectedText: ParseKeys;
}
