import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useAddFavourite } from '@/stains/hooks/favourites/useAddFavourite';
import { useFavourites } from '@/stains/hooks/favourites/useFavourites';
import { useRemoveFavourite } from '@/stains/hooks/favourites/useRemoveFavourite';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet } from './Sheet';

export function FavouriteButton({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const { data: favourites = [] } = useFavourites();
  const addMutation = useAddFavourite();
  const removeMutation = useRemoveFavourite();
  const isFavourite = favourites.some(favourite => favourite.guideId === guideId);

  function toggleFavourite() {
    if (isFavourite) {
      removeMutation.mutate(guideId);
    } else {
      addMutation.mutate({ guideId });
    }
  }

  function dismissError() {
    addMutation.reset();
    removeMutation.reset();
  }

  return (
    <>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        onPress={toggleFavourite}
      />
      <Sheet
        visible={addMutation.isError || removeMutation.isError}
        title={t('common.notSaved')}
        onClose={dismissError}
      >
        <SaveErrorNotice />
      </Sheet>
    </>
  );
}
