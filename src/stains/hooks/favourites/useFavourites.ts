import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useFavourites() {
  const { favourites } = useServices().repositories;
  return useQuery({ queryKey: QUERY_KEYS.favourites, queryFn: () => favourites.listFavourites() });
}
