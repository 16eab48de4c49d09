import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { joinPhrases, lowercaseFirst } from '@/helpers/text.helper';
import { AgeControl } from '@/stains/components/AgeControl';
import { ColorChips } from '@/stains/components/ColorChips';
import { MaterialSheet } from '@/stains/components/MaterialSheet';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { MaterialChoice, TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { getStainExtent } from '@/stains/rules/triage-form.rule';

interface PreviewControlsProps {
  previewDraft: TriageDraft;
  onChange: (change: Partial<TriageDraft>) => void;
}

export function PreviewControls({ previewDraft, onChange }: PreviewControlsProps) {
  const { t } = useTranslation();
  const hasAge = getStainExtent(useContent(), previewDraft.stainId) === 'spot';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { item, material, color, fresh } = getDraftAnswers(previewDraft);

  // A favourite can hold answers that have no control here, so the fabric row names them.
  const otherAnswers = { ...previewDraft, item: null, color: null, fresh: null };
  const fabricLabel = joinPhrases([
    ...listGivenFabricLabels(t, { ...otherAnswers, material: previewDraft.material ?? material }),
    ...listGivenConditionLabels(t, otherAnswers),
  ]);

  function selectMaterial(selectedMaterial: MaterialChoice) {
    setIsSheetOpen(false);
    // The label of a favourite describes another fabric, and would override the tile.
    const isChanged = selectedMaterial !== previewDraft.material;
    onChange({ material: selectedMaterial, careLabel: isChanged ? null : previewDraft.careLabel });
  }

  return (
    <>
      <ListRow
        leading={<FabricSwatch size={40} material={material} color={color} />}
        title={t('entry.shownFor', { material: lowercaseFirst(fabricLabel) })}
        subtitle={t('entry.otherFabrics')}
        badge={
          <AppText size="secondary" weight="semibold" color="accent">
            {t('entry.change')}
          </AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <ColorChips value={color} onChange={selectedColor => onChange({ color: selectedColor })} />
      {hasAge && <AgeControl fresh={fresh} onChange={isFresh => onChange({ fresh: isFresh })} />}
      <MaterialSheet
        visible={isSheetOpen}
        item={item}
        value={previewDraft.material}
        onChange={selectMaterial}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
