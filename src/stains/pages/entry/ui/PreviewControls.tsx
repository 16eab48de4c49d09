import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { joinPhrases, lowercaseFirst } from '@/helpers/text.helper';
import { AgeControl } from '@/stains/components/AgeControl';
import { getExtraConditionLabels } from '@/stains/components/labels';
import { MaterialSheet } from '@/stains/components/MaterialSheet';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';

interface PreviewControlsProps {
  answers: TriageAnswers;
  onMaterialChange: (material: MaterialCode) => void;
  onFreshChange: (fresh: boolean) => void;
}

export function PreviewControls({
  answers,
  onMaterialChange,
  onFreshChange,
}: PreviewControlsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fabric = joinPhrases([
    t(`materials.${answers.material}`),
    ...getExtraConditionLabels(t, answers),
  ]);

  function selectMaterial(material: MaterialCode) {
    setIsSheetOpen(false);
    onMaterialChange(material);
  }

  return (
    <>
      <ListRow
        leading={<FabricSwatch size={40} material={answers.material} />}
        title={t('entry.shownFor', { material: lowercaseFirst(fabric) })}
        subtitle={t('entry.otherFabrics')}
        badge={
          <AppText size="secondary" weight="semibold" color="accent">
            {t('entry.change')}
          </AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <AgeControl fresh={answers.fresh} onChange={onFreshChange} />
      <MaterialSheet
        visible={isSheetOpen}
        value={answers.material}
        onChange={selectMaterial}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
