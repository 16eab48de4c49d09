import type { Services } from '@/stains/interfaces/services.interface';
import { applyPause } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

export function pauseCase(services: Services, caseId: string): Promise<void> {
  return commitTransition(services, caseId, applyPause);
}
