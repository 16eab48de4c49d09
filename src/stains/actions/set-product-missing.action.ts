import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { getRetainedTimer } from '@/stains/rules/case-timer.rule';
import { setAgentMissing } from '@/stains/rules/preferences.rule';
import { applyMissingAgents } from '@/stains/rules/product-exclusion.rule';
import { syncReminder } from './shared/reminder-sync';

export interface MissingProductChange {
  agent: CleaningAgent;
  isMissing: boolean;
  /** The case whose guide is refitted in the same transaction, or null. */
  caseId: string | null;
}

/** content is null when validation failed; caseId is then null. */
export function setProductMissing(
  services: Services,
  content: Content | null,
  { agent, isMissing, caseId }: MissingProductChange
): Promise<void> {
  const { cases, timers, preferences } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const stored = await preferences.getPreferences();
    const missingAgents = setAgentMissing(stored.missingAgents, agent, isMissing);
    const storedCase = caseId === null ? null : await cases.findCase(caseId);
    if (storedCase === null || content === null) {
      await preferences.saveMissingAgents(missingAgents);
      return;
    }
    const caseAgents = setAgentMissing(storedCase.missingAgents, agent, isMissing);
    const stainCase = applyMissingAgents(content, storedCase, caseAgents);
    const timer = getRetainedTimer(stainCase, await timers.findTimer(storedCase.id));
    await preferences.saveMissingAgents(missingAgents, { stainCase, timer });
    syncReminder(services, storedCase.id);
  });
}
