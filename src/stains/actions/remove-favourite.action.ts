import type { Services } from '@/stains/interfaces/services.interface';

export function removeFavourite(services: Services, guideId: string): Promise<void> {
  return services.writeQueue.enqueue(() =>
    services.repositories.favourites.deleteFavourite(guideId)
  );
}
