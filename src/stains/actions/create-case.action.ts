import type { Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { hasLoggedStep } from '@/stains/rules/case-log.rule';
import { applyStop } from '@/stains/rules/case-transition.rule';
import { buildNewCase, buildReplacement, type NewCaseInput } from '@/stains/rules/new-case.rule';
import { syncReminder } from './shared/reminder-sync';

type CreateCaseResult = 'created' | 'limit_reached';

async function replaceCase(
  services: Services,
  replacedCase: Case,
  newCase: Case
): Promise<CreateCaseResult> {
  const { cases } = services.repositories;
  const result = hasLoggedStep(replacedCase)
    ? await cases.insertCase(newCase, {
        stoppedCase: applyStop(replacedCase, 'user_stop', services.clock.getNow()),
      })
    : await cases.insertCase(buildReplacement(replacedCase, newCase), {
        deletedCaseId: replacedCase.id,
      });
  syncReminder(services, replacedCase.id);
  syncReminder(services, newCase.id);
  return result;
}

/**
 * In the same transaction, deletes the case replacedCaseId if it has no logged step, and stops
 * it otherwise. Idempotent per input.id: an existing case stays unchanged and counts as 'created'.
 */
export function createCase(
  services: Services,
  content: Content,
  { replacedCaseId, ...input }: NewCaseInput & { replacedCaseId?: string }
): Promise<CreateCaseResult> {
  const { cases } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    if ((await cases.findCase(input.id)) !== null) {
      return 'created';
    }
    const newCase = buildNewCase(content, input, services.clock.getNow());
    const replacedCase = replacedCaseId === undefined ? null : await cases.findCase(replacedCaseId);
    return replacedCase === null
      ? cases.insertCase(newCase)
      : replaceCase(services, replacedCase, newCase);
  });
}
