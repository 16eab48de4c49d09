import { addFavourite } from '@/stains/actions/add-favourite.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useAddFavourite() {
  return useActionMutation(addFavourite, [QUERY_KEYS.favourites]);
}
