import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { FIRST_ATTEMPT } from '@/stains/rules/new-case.rule';
import { createCase } from './create-case.action';
import { setAwayReminder } from './set-away-reminder.action';
import type { ReminderResult } from './shared/reminder-switch';

export interface SaveForLaterRequest {
  caseId: string;
  draft: TriageDraft;
  fireAt: Date;
  /** The case that an earlier reminder created from the same entry page. */
  replacedCaseId?: string;
}

/** Creates a case with a reminder that opens it. A denied permission creates no case. */
export async function saveForLater(
  services: Services,
  content: Content,
  { caseId, draft, fireAt, replacedCaseId }: SaveForLaterRequest,
  onCommit?: () => void
): Promise<ReminderResult | 'limit_reached'> {
  if (!(await services.scheduler.requestPermission())) {
    return 'denied';
  }
  const input = {
    id: caseId,
    draft,
    humanExposure: false,
    previousCaseId: null,
    history: FIRST_ATTEMPT,
    isTriageDeferred: true,
    replacedCaseId,
  };
  if ((await createCase(services, content, input)) === 'limit_reached') {
    return 'limit_reached';
  }
  return setAwayReminder(services, { caseId, fireAt }, onCommit);
}
