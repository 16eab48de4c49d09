import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Services } from '@/stains/interfaces/services.interface';
import { countCodePoints, sanitizeNote } from '@/stains/rules/note.rule';

/** Works in every state. A note above MAX_NOTE_LENGTH is refused, never truncated. */
export async function saveNote(
  services: Services,
  { caseId, note }: { caseId: string; note: string }
): Promise<'saved' | 'too_long'> {
  if (countCodePoints(note) > MAX_NOTE_LENGTH) {
    return 'too_long';
  }
  await services.writeQueue.enqueue(() =>
    services.repositories.cases.updateNote({
      id: caseId,
      note: sanitizeNote(note),
      updatedAt: services.clock.getNow().toISOString(),
    })
  );
  return 'saved';
}
