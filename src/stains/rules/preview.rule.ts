import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageDraft, TriageResult } from '@/stains/interfaces/triage.interface';
import { isLaundered } from './fabric.rule';
import { EMPTY_DRAFT, getDraftAnswers, getDraftItem } from './triage-draft.rule';
import { evaluateTriage } from './triage.rule';

/** Triage requires a fabric only for a laundered item. Outdoor shells are usually synthetic. */
function getDefaultMaterial(draft: TriageDraft): TriageDraft['material'] {
  const item = getDraftItem(draft);
  if (draft.careLabel !== null || !isLaundered(item)) {
    return null;
  }
  return item === 'waterproof' || item === 'down' ? 'polyester' : 'cotton';
}

/** Completes the answers that the user chose with the fabric that is previewed by default. */
export function buildPreviewDraft(
  stainId: string,
  choices: Partial<TriageDraft> = {}
): TriageDraft {
  const draft = { ...EMPTY_DRAFT, ...choices, stainId };
  return { ...draft, material: draft.material ?? getDefaultMaterial(draft) };
}

export function evaluatePreview(
  content: Content,
  draft: TriageDraft,
  missingAgents: CleaningAgent[] = []
): TriageResult {
  return evaluateTriage(content, { ...getDraftAnswers(draft), excludedAgents: missingAgents });
}
