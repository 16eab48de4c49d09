import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyProductSkip } from '@/stains/rules/product-exclusion.rule';
import { commitTransition } from './shared/case-transition';

export interface ProductTarget {
  caseId: string;
  agent: CleaningAgent;
}

export function skipProduct(
  services: Services,
  content: Content,
  { caseId, agent }: ProductTarget
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyProductSkip(content, stainCase, agent, now)
  );
}
