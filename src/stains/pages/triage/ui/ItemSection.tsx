import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { joinLabels } from '@/helpers/text.helper';
import { ItemPicker } from '@/stains/components/ItemPicker';
import { MaterialPicker } from '@/stains/components/MaterialPicker';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { MaterialChoice, TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { listGivenFabricLabels } from '@/stains/rules/labels.rule';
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
import { CareLabelActions } from './CareLabelActions';
import { QuestionHeading } from './QuestionHeading';

const ITEMS_WITH_HINT = ['upholstery', 'carpet', 'mattress', 'shoes'] as const;

function selectItem(item: ItemCode) {
  updateDraft({ item });
}

function selectMaterial(material: MaterialChoice) {
  answerQuestion('material', { material });
}

/** Omits the color and the switches, so that answering them moves nothing above them. */
function getItemAnswers({ item, material, careLabel }: TriageDraft): TriageDraft {
  return { ...EMPTY_DRAFT, item, material, careLabel };
}

function CareLabelFacts() {
  const { t } = useTranslation();
  const draft = useDraftValue(getItemAnswers);
  return (
    <AppText weight="semibold">
      {joinLabels(listGivenFabricLabels(t, { ...draft, item: null }))}
    </AppText>
  );
}

function ItemAnswerRow() {
  const { t } = useTranslation();
  const draft = useDraftValue(getItemAnswers);
  const [answer, ...details] = listGivenFabricLabels(t, draft);
  const fabric = getDraftFabric(draft);
  const tile = isTileReplaced(draft) ? null : draft.material;
  return (
    <AnswerRow
      question="material"
      swatch={<FabricSwatch size={40} item={fabric.item} material={tile ?? fabric.material} />}
      answer={answer}
      details={details}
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
      {hasCareLabel ? (
        <CareLabelFacts />
      ) : (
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
      {hasCareLabel && <CareLabelActions />}
    </>
  );
}
