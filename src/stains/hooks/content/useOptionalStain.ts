import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useOptionalContent } from '@/stains/providers/ContentProvider';
import { findStain } from '@/stains/rules/stain.rule';

/** Returns null when the content is invalid or no longer has stainId. */
export function useOptionalStain(stainId: string): StainEntry | null {
  const content = useOptionalContent();
  return content && findStain(content, stainId);
}
