import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Snackbar } from '@/components/ui/Snackbar';
import { QueryFallback } from '@/stains/components/QueryFallback';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { SwatchMessage } from '@/stains/components/SwatchMessage';
import { useAddFavourite } from '@/stains/hooks/favourites/useAddFavourite';
import { useFavourites } from '@/stains/hooks/favourites/useFavourites';
import { useRemoveFavourite } from '@/stains/hooks/favourites/useRemoveFavourite';
import type { Favourite } from '@/stains/interfaces/favourite.interface';
import { FavouriteRow } from './ui/FavouriteRow';

export function FavouritesPage() {
  const { t } = useTranslation();
  const { data: favourites, isError } = useFavourites();
  const removeMutation = useRemoveFavourite();
  const addMutation = useAddFavourite();
  const [removedFavourite, setRemovedFavourite] = useState<Favourite | null>(null);
  const [hasSaveError, setHasSaveError] = useState(false);

  // Undo and the error have no time limit; they last until the user leaves the page.
  const clearMessages = useCallback(() => {
    setRemovedFavourite(null);
    setHasSaveError(false);
  }, []);
  useFocusEffect(clearMessages);
  const showSaveError = () => setHasSaveError(true);

  async function removeFavourite(favourite: Favourite) {
    clearMessages();
    await removeMutation.mutateAsync(favourite.guideId, { onError: showSaveError });
    setRemovedFavourite(favourite);
  }

  function restoreFavourite(favourite: Favourite) {
    addMutation.mutate(favourite, { onSuccess: clearMessages, onError: showSaveError });
  }

  const swipeHint = (
    <AppText size="secondary" color="muted" className="py-3">
      {t('favourites.swipeHint')}
    </AppText>
  );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.favourites')} titleSize="title" />
      <CardList
        data={favourites}
        keyExtractor={favourite => favourite.guideId}
        renderItem={({ item }) => (
          <FavouriteRow draft={item.draft} onRemove={() => removeFavourite(item)} />
        )}
        ListHeaderComponent={favourites?.length ? swipeHint : null}
        ListEmptyComponent={
          favourites ? (
            <SwatchMessage icon="star" iconColor="star" title={t('favourites.empty')} />
          ) : (
            <QueryFallback isError={isError} />
          )
        }
      />
      {hasSaveError && (
        <View className="px-4 pb-9">
          <SaveErrorNotice />
        </View>
      )}
      {removedFavourite && (
        <View className="px-4 pb-9 pt-2">
          <Snackbar
            key={removedFavourite.guideId}
            text={t('favourites.removed')}
            actionLabel={t('favourites.undo')}
            onActionPress={() => restoreFavourite(removedFavourite)}
          />
        </View>
      )}
    </Screen>
  );
}
