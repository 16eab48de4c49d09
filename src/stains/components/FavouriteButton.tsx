import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useAddFavourite } from '@/stains/hooks/favourites/useAddFavourite';
import { useIsFavourite } from '@/stains/hooks/favourites/useIsFavourite';
import { useRemoveFavourite } from '@/stains/hooks/favourites/useRemoveFavourite';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getFavouriteGuideId } from '@/stains/rules/favourite.rule';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet } from './Sheet';

export function FavouriteButton({ draft }: { draft: TriageDraft }) {
  const { t } = useTranslation();
  const guideId = getFavouriteGuideId(draft);
  const { data: isFavourite = false } = useIsFavourite(guideId);
  const addMutation = useAddFavourite();
  const removeMutation = useRemoveFavourite();

  function toggleFavourite() {
    if (isFavourite) {
      removeMutation.mutate(guideId);
    } else {
      addMutation.mutate({ draft });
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
