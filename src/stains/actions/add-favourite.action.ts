import type { Services } from '@/stains/interfaces/services.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getFavouriteGuideId } from '@/stains/rules/favourite.rule';

/** Undo passes the previous addedAt, which restores the favourite's position in the list. */
export function addFavourite(
  services: Services,
  { draft, addedAt }: { draft: TriageDraft; addedAt?: string }
): Promise<void> {
  return services.writeQueue.enqueue(() =>
    services.repositories.favourites.insertFavourite({
      guideId: getFavouriteGuideId(draft),
      draft,
      addedAt: addedAt ?? services.clock.getNow().toISOString(),
    })
  );
}
