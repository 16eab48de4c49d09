import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { StainRow } from '@/stains/components/StainRow';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { StainObservations } from '@/stains/interfaces/stain-observations.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { suggestStains } from '@/stains/rules/stain-observations.rule';

interface SuggestedStainsProps {
  item: ItemCode;
  observations: StainObservations;
  onSelect: (stainId: string) => void;
}

export function SuggestedStains({ item, observations, onSelect }: SuggestedStainsProps) {
  const { t } = useTranslation();
  const stains = suggestStains(useContent(), observations, item);
  return (
    <>
      <AppText size="secondary" color="muted">
        {t(stains.length > 0 ? 'observations.resultHint' : 'observations.noSuggestions')}
      </AppText>
      {stains.map(stain => (
        <StainRow
          key={stain.id}
          stain={stain}
          choices={{ item }}
          onPress={() => onSelect(stain.id)}
        />
      ))}
    </>
  );
}
