import type { Services } from '@/stains/interfaces/services.interface';
import { applySupplyCheck } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

export function setSupplyChecked(
  services: Services,
  { caseId, supplyId, isChecked }: { caseId: string; supplyId: string; isChecked: boolean }
): Promise<void> {
  return commitTransition(services, caseId, stainCase =>
    applySupplyCheck(stainCase, supplyId, isChecked)
  );
}
