import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useFavourites() {
  const { favourites } = useServices().repositories;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.favouriteList,
    queryFn: () => favourites.listFavourites(),
    // A star on another page must not wait for the whole list.
    subscribed: isFocused,
  });
}
