import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useLockTouches } from '@/components/ui/DoubleTapGuard';
import { useAddFavourite } from '@/stains/hooks/favourites/useAddFavourite';
import { useFavourites } from '@/stains/hooks/favourites/useFavourites';
import { useRemoveFavourite } from '@/stains/hooks/favourites/useRemoveFavourite';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet } from './Sheet';

export function FavouriteButton({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const { data: favourites = [] } = useFavourites();
  const addition = useAddFavourite();
  const removal = useRemoveFavourite();
  const lockTouches = useLockTouches();
  const isStarred = favourites.some(favourite => favourite.guideId === guideId);

  function toggleFavourite() {
    lockTouches();
    if (isStarred) {
      removal.mutate(guideId);
    } else {
      addition.mutate({ guideId });
    }
  }

  function dismissError() {
    addition.reset();
    removal.reset();
  }

  return (
    <>
      <IconButton
        icon={isStarred ? 'star' : 'star-outline'}
        label={t(isStarred ? 'favourites.remove' : 'favourites.add')}
        onPress={toggleFavourite}
      />
      <Sheet
        visible={addition.isError || removal.isError}
        title={t('common.notSaved')}
        onClose={dismissError}
      >
        <SaveErrorNotice />
      </Sheet>
    </>
  );
}
