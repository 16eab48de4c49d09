import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { buildNewCase, type NewCaseInput } from '@/stains/rules/new-case.rule';

/** Idempotent per input.id: an existing case stays unchanged and the result is 'created'. */
export function createCase(
  services: Services,
  content: Content,
  input: NewCaseInput
): Promise<'created' | 'limit_reached'> {
  const { cases } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    if ((await cases.findCase(input.id)) !== null) {
      return 'created';
    }
    return cases.insertCase(buildNewCase(content, input, services.clock.getNow()));
  });
}
