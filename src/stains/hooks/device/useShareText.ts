import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';

/** Opens the system share sheet with plain text. */
export function useShareText() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (text: string) => sharing.shareText(text),
    meta: { actionName: 'shareText' },
  });
}
