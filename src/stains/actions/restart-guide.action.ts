import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyGuideRestart } from '@/stains/rules/guide-start.rule';
import { commitTransition } from './shared/case-transition';

/** Replaces an outdated guide and returns to index 0. A guide that is up to date is kept. */
export function restartGuide(services: Services, content: Content, caseId: string): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyGuideRestart(content, stainCase, now)
  );
}
