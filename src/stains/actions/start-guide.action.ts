import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import { applyAwayReminder } from '@/stains/rules/reminder.rule';
import { commitTransition } from './shared/case-transition';

/** Stores a guide without the missing products, or stops the case if content has no guide. */
export function startGuide(services: Services, content: Content, caseId: string): Promise<void> {
  return commitTransition(services, caseId, async (stainCase, now) => {
    const { missingAgents } = await services.repositories.preferences.getPreferences();
    return applyGuideStart(content, applyAwayReminder(stainCase, null), missingAgents, now);
  });
}
