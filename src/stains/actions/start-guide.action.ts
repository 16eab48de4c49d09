import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import { commitTransition } from './shared/case-transition';

/** Stores the selected guide with the case, or stops the case if content no longer has one. */
export function startGuide(services: Services, content: Content, caseId: string): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyGuideStart(content, stainCase, now)
  );
}
