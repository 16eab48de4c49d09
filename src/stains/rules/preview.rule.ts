import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { findGuide } from './guide-builder.rule';
import { EMPTY_DRAFT, getDraftAnswers } from './triage-draft.rule';
import { getAnswersForGuide } from './triage.rule';

/** The answers for which the Library previews a guide until the user chooses others. */
export function getPreviewAnswers(
  stainId: string,
  material: MaterialCode = 'cotton'
): TriageAnswers {
  return getDraftAnswers({ ...EMPTY_DRAFT, stainId, material });
}

/** Returns a starred guide with answers that select it, or null if no answers select it any more. */
export function findFavouritePreview(
  content: Content,
  guideId: string
): { guide: Guide; answers: TriageAnswers } | null {
  const guide = findGuide(content, guideId);
  const answers = guide && getAnswersForGuide(content, guide);
  return guide && answers && { guide, answers };
}
