import { removeFavourite } from '@/stains/actions/remove-favourite.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useRemoveFavourite() {
  return useActionMutation(removeFavourite, [QUERY_KEYS.favourites]);
}
