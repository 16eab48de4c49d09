import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useAddFavourite } from '@/stains/hooks/favourites/useAddFavourite';
import { useIsFavourite } from '@/stains/hooks/favourites/useIsFavourite';
import { useRemoveFavourite } from '@/stains/hooks/favourites/useRemoveFavourite';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getFavouriteGuideId } from '@/stains/rules/favourite.rule';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Sheet } from './Sheet';

interface FavouriteButtonProps {
  draft: TriageDraft;
  /** 'row' is for use inside a sheet, so it shows a failed save inline. */
  variant?: 'header' | 'row';
}

export function FavouriteButton({ draft, variant = 'header' }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const guideId = getFavouriteGuideId(draft);
  const { data: isFavourite = false } = useIsFavourite(guideId);
  const addMutation = useAddFavourite();
  const removeMutation = useRemoveFavourite();
  const hasSaveError = addMutation.isError || removeMutation.isError;
  const icon = isFavourite ? 'star' : 'star-outline';
  const label = t(isFavourite ? 'favourites.remove' : 'favourites.add');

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

  if (variant === 'row') {
    return (
      <>
        <ListRow
          leading={<IconTile icon={icon} />}
          title={label}
          trailing={false}
          onPress={toggleFavourite}
        />
        {hasSaveError && <SaveErrorNotice />}
      </>
    );
  }
  return (
    <>
      <IconButton icon={icon} label={label} onPress={toggleFavourite} />
      <Sheet visible={hasSaveError} title={t('common.notSaved')} onClose={dismissError}>
        <SaveErrorNotice />
      </Sheet>
    </>
  );
}
