import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { joinPhrases } from '@/helpers/text.helper';
import { ItemPicker } from '@/stains/components/ItemPicker';
import { listGivenFabricLabels } from '@/stains/components/labels';
import { MaterialPicker } from '@/stains/components/MaterialPicker';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import {
  EMPTY_DRAFT,
  getDraftFabric,
  getDraftItem,
  isTileReplaced,
} from '@/stains/rules/triage-draft.rule';
import {
  answerQuestion,
  updateDraft,
  useDraftValue,
  useTriageDraftStore,
} from '@/stains/store/triage-draft.store';
import { AnswerRow } from './AnswerRow';
import { AppliedCareLabel } from './AppliedCareLabel';
import { QuestionHeading } from './QuestionHeading';

const ITEMS_WITH_HINT = ['upholstery', 'carpet', 'mattress', 'shoes'] as const;

function selectItem(item: ItemCode) {
  updateDraft({ item });
}

function selectMaterial(material: MaterialChoice) {
  answerQuestion('material', { material });
}

function ItemAnswerRow() {
  const { t } = useTranslation();
  // The color and the switches stay visible below the row, so it omits them and keeps its height.
  const draft = useDraftValue(({ item, material, careLabel }) => ({
    ...EMPTY_DRAFT,
    item,
    material,
    careLabel,
  }));
  const fabric = getDraftFabric(draft);
  const tile = isTileReplaced(draft) ? null : draft.material;
  return (
    <AnswerRow
      question="material"
      swatch={<FabricSwatch size={40} item={fabric.item} material={tile ?? fabric.material} />}
      answer={joinPhrases(listGivenFabricLabels(t, draft))}
    />
  );
}

function ItemFields({ hasCareLabel }: { hasCareLabel: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extent = useStainExtent();
  const item = useDraftValue(getDraftItem);
  const material = useDraftValue(draft => draft.material);
  const openCareLabel = useCallback(() => navigation.navigate('CareLabel'), [navigation]);
  const hintId = ITEMS_WITH_HINT.find(code => code === item) ?? (extent === 'load' && extent);
  return (
    <>
      <QuestionHeading
        question="material"
        title={t(extent === 'spot' ? 'triage.itemQuestion' : 'triage.wholeItemQuestion')}
      />
      <ItemPicker value={item} isLaundryOnly={extent === 'load'} onChange={selectItem} />
      <View className="mt-1 gap-1">
        <Overline text={t(isLaundered(item) ? 'triage.fabric' : 'triage.optionalFabric')} />
        {hintId && !hasCareLabel && (
          <AppText size="label" color="muted">
            {t(`triage.fabricHints.${hintId}`)}
          </AppText>
        )}
      </View>
      {!hasCareLabel && (
        <MaterialPicker
          item={item}
          value={material}
          onChange={selectMaterial}
          onReadLabel={openCareLabel}
        />
      )}
    </>
  );
}

export function ItemSection() {
  const isCollapsed = useTriageDraftStore(state => state.isCollapsed.material);
  const hasCareLabel = useDraftValue(draft => draft.careLabel !== null);
  return (
    <>
      {isCollapsed ? <ItemAnswerRow /> : <ItemFields hasCareLabel={hasCareLabel} />}
      {hasCareLabel && <AppliedCareLabel />}
    </>
  );
}
