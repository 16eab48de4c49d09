import type { Services } from '@/stains/interfaces/services.interface';

/** Undo passes the previous addedAt, which restores the favourite's position in the list. */
export function addFavourite(
  services: Services,
  { guideId, addedAt }: { guideId: string; addedAt?: string }
): Promise<void> {
  return services.writeQueue.enqueue(() =>
    services.repositories.favourites.insertFavourite({
      guideId,
      addedAt: addedAt ?? services.clock.getNow().toISOString(),
    })
  );
}
