import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { joinLabels } from '@/helpers/text.helper';
import { MaterialPicker } from '@/stains/components/MaterialPicker';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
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
  useDraftValue,
  useTriageDraftStore,
} from '@/stains/store/triage-draft.store';
import { AnswerRow } from './AnswerRow';
import { CareLabelActions } from './CareLabelActions';
import { MissingAnswerNotice } from './MissingAnswerNotice';

const ITEMS_WITH_HINT = ['upholstery', 'carpet', 'mattress', 'shoes'] as const;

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

function FabricFields({ hasCareLabel }: { hasCareLabel: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extent = useStainExtent();
  const item = useDraftValue(getDraftItem);
  const material = useDraftValue(draft => draft.material);
  const openCareLabel = useCallback(() => navigation.navigate('CareLabel'), [navigation]);
  const hintId = ITEMS_WITH_HINT.find(code => code === item) ?? (extent === 'load' && extent);
  return (
    <>
      <Overline text={t(isLaundered(item) ? 'triage.fabric' : 'triage.optionalFabric')} />
      {hintId && !hasCareLabel && (
        <AppText size="label" color="muted" className="-mt-2">
          {t(`triage.fabricHints.${hintId}`)}
        </AppText>
      )}
      <MissingAnswerNotice question="material" />
      {hasCareLabel ? (
        <CareLabelFacts />
      ) : (
        <MaterialPicker
          item={item}
          canItemChange
          value={material}
          onChange={selectMaterial}
          onReadLabel={openCareLabel}
        />
      )}
    </>
  );
}

export function FabricSection() {
  const isCollapsed = useTriageDraftStore(state => state.isCollapsed.material);
  const hasCareLabel = useDraftValue(draft => draft.careLabel !== null);
  return (
    <>
      {isCollapsed ? <ItemAnswerRow /> : <FabricFields hasCareLabel={hasCareLabel} />}
      {hasCareLabel && <CareLabelActions />}
    </>
  );
}
