import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { FabricSwatch } from './swatch/FabricSwatch';

export function DraftSwatch({ draft, stain }: { draft: TriageDraft; stain: StainEntry | null }) {
  const { item, material, color } = getDraftFabric(draft);
  const isPolycotton = material === 'blend' && draft.material === 'polycotton';
  return (
    <FabricSwatch
      item={item}
      material={isPolycotton ? 'polycotton' : material}
      color={color}
      blot={stain?.blot}
    />
  );
}
