import { View } from 'react-native';
import type { StainSearch } from '@/stains/hooks/content/useStainSearch';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { ExposureNotice } from './ExposureNotice';
import { NoSearchResults } from './NoSearchResults';
import { StainRow } from './StainRow';

/** Few enough to render without virtualization. The Library lists every match. */
const MAX_RESULT_COUNT = 8;

interface TopSearchResultsProps {
  search: StainSearch;
  onSelect: (stain: StainEntry) => void;
  onSelectUnknown: () => void;
}

export function TopSearchResults({ search, onSelect, onSelectUnknown }: TopSearchResultsProps) {
  return (
    <View className="gap-2.5">
      {search.isExposure && <ExposureNotice />}
      {search.results?.slice(0, MAX_RESULT_COUNT).map(stain => (
        <StainRow key={stain.id} stain={stain} onPress={onSelect} />
      ))}
      {search.results?.length === 0 && (
        <NoSearchResults
          isQueryTooLong={search.isQueryTooLong}
          onSelect={onSelect}
          onSelectUnknown={onSelectUnknown}
        />
      )}
    </View>
  );
}
