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
  const { cases } = services.repositories;
  const sanitizedNote = sanitizeNote(note);
  await services.writeQueue.enqueue(async () => {
    const stainCase = await cases.findCase(caseId);
    if (stainCase !== null && stainCase.note !== sanitizedNote) {
      const updatedAt = services.clock.getNow().toISOString();
      await cases.updateNote({ id: caseId, note: sanitizedNote, updatedAt });
    }
  });
  return 'saved';
}
