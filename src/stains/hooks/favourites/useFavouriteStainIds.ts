import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useFavouriteStainIds() {
  const { favourites } = useServices().repositories;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.favouriteStainIds,
    queryFn: () => favourites.listFavouriteStainIds(),
    // A star on another page must not wait for this scan.
    subscribed: isFocused,
  });
}
