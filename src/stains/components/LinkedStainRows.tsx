import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { StainRow } from './StainRow';

interface LinkedStainRowsProps {
  /** The entries that the text above the rows quotes. */
  stains: StainEntry[];
  /** The answers that each entry opens with. */
  choices: TriageDraft;
}

export function LinkedStainRows({ stains, choices }: LinkedStainRowsProps) {
  const openEntry = useOpenEntry(choices);
  return stains.map(stain => (
    <StainRow key={stain.id} stain={stain} choices={choices} onPress={openEntry} />
  ));
}
