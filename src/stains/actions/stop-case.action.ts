import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyStop } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

export function stopCase(
  services: Services,
  { caseId, reason }: { caseId: string; reason: StopReason }
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) => applyStop(stainCase, reason, now));
}
