import { View } from 'react-native';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { NoSearchResults } from './NoSearchResults';
import { StainRow } from './StainRow';

/** Few enough to render without virtualization. The Library lists every match. */
const MAX_RESULT_COUNT = 8;

interface TopSearchResultsProps {
  results: StainEntry[];
  isQueryTooLong: boolean;
  onSelect: (stain: StainEntry) => void;
}

export function TopSearchResults({ results, isQueryTooLong, onSelect }: TopSearchResultsProps) {
  if (results.length === 0) {
    return <NoSearchResults isQueryTooLong={isQueryTooLong} onSelect={onSelect} />;
  }
  return (
    <View className="gap-2.5">
      {results.slice(0, MAX_RESULT_COUNT).map(stain => (
        <StainRow key={stain.id} stain={stain} onPress={onSelect} />
      ))}
    </View>
  );
}
