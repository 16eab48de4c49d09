import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applySkipUndo } from '@/stains/rules/product-exclusion.rule';
import { commitTransition } from './shared/case-transition';
import type { ProductTarget } from './skip-product.action';

export function undoSkip(
  services: Services,
  content: Content,
  { caseId, agent }: ProductTarget
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applySkipUndo(content, stainCase, agent, now)
  );
}
