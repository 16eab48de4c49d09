import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useSystemBack } from '@/components/hooks/useSystemBack';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { LogoMark } from '@/components/ui/LogoMark';
import { CommonStains } from '@/stains/components/CommonStains';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { TopSearchResults } from '@/stains/components/TopSearchResults';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import { useCaseOpenListener } from '@/stains/hooks/navigation/useCaseOpenListener';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import { useOpenStainObservations } from '@/stains/hooks/navigation/useOpenStainObservations';
import { FavouritesLink } from './ui/FavouritesLink';
import { HomeHero } from './ui/HomeHero';
import { HomeSections } from './ui/HomeSections';

const COMMON_STAIN_COUNT = 5;

export function HomePage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useStainSearch();
  const choices = useMemo(
    () => ({ item: search.item, material: search.material }),
    [search.item, search.material]
  );
  const openEntry = useOpenEntry(choices);
  const openStainObservations = useOpenStainObservations(choices);
  useSystemBack(search.hasQuery, search.clearQuery);
  // Search results replace the latest cases, so they would hide a new case.
  useCaseOpenListener(search.clearQuery);
  // Below the hero, the search results would be behind the keyboard.
  const showsHero = search.results === null;

  return (
    <Screen>
      <ScreenHeader
        aboveHero={showsHero}
        leading={<LogoMark size={30} />}
        title={t('app.name')}
        titleSize="title"
        trailing={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScreenScroll hero={showsHero && <HomeHero />}>
        <StainSearchField search={search} />
        {search.results === null ? (
          <>
            <HomeSections
              commonStains={<CommonStains stainCount={COMMON_STAIN_COUNT} onSelect={openEntry} />}
            />
            <FavouritesLink />
          </>
        ) : (
          <TopSearchResults
            showsProducts
            search={search}
            choices={choices}
            onSelect={openEntry}
            onSelectUnknown={openStainObservations}
          />
        )}
        <AppText size="label" color="muted" className="mb-4 mt-auto text-center">
          {t('home.safetyLine')}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
