import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { StainRow } from '@/stains/components/StainRow';
import type { StainClues } from '@/stains/interfaces/stain-clues.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { suggestStains } from '@/stains/rules/stain-clues.rule';

interface SuggestedStainsProps {
  clues: StainClues;
  onSelect: (stainId: string) => void;
}

export function SuggestedStains({ clues, onSelect }: SuggestedStainsProps) {
  const { t } = useTranslation();
  const stains = suggestStains(useContent(), clues);
  return (
    <>
      <AppText size="secondary" color="muted">
        {t(stains.length > 0 ? 'clues.resultHint' : 'clues.noSuggestions')}
      </AppText>
      {stains.map(stain => (
        <StainRow key={stain.id} stain={stain} onPress={() => onSelect(stain.id)} />
      ))}
    </>
  );
}
