import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useFavouriteCount } from '@/stains/hooks/favourites/useFavouriteCount';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';

export function FavouritesLink() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: count = 0, isFetched } = useFavouriteCount();
  // Otherwise the first frame would say that there are no favourites, and then render again.
  if (!isFetched) {
    return null;
  }
  return (
    <ListRow
      leading={<IconTile icon="star-outline" />}
      title={t('tabs.favourites')}
      subtitle={count === 0 ? t('home.noFavourites') : t('home.favouriteCount', { count })}
      onPress={() => openTab('Favourites')}
    />
  );
}
