import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getFavouriteKey } from '../query-keys';

export function useIsFavourite(guideId: string) {
  const { favourites } = useServices().repositories;
  return useQuery({
    queryKey: getFavouriteKey(guideId),
    queryFn: () => favourites.hasFavourite(guideId),
  });
}
