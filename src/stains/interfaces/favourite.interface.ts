import type { TriageDraft } from './triage.interface';

export interface Favourite {
  /** Identifies the guide as fitted to draft. See getFavouriteGuideId. */
  guideId: string;
  /** The answers for which the guide was shown. stainId is null if the stored row is invalid. */
  draft: TriageDraft;
  addedAt: string;
}
