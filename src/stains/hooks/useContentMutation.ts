import type { QueryKey } from '@tanstack/react-query';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { useActionMutation } from './useActionMutation';

/** useActionMutation for an action that also takes the content. */
export function useContentMutation<Result, Variables>(
  action: (
    services: Services,
    content: Content,
    variables: Variables,
    onCommit: () => void
  ) => Promise<Result>,
  invalidatedKeys: QueryKey[]
) {
  const content = useContent();
  return useActionMutation(
    (services, variables: Variables, onCommit) => action(services, content, variables, onCommit),
    invalidatedKeys,
    { actionName: action.name }
  );
}
