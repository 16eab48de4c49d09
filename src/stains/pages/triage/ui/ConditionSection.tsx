import type { TFunction } from 'i18next';
import { Activity } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { MultiChipGroup } from '@/components/common/ChipGroup';
import { Panel } from '@/components/common/Panel';
import { AgeControl } from '@/stains/components/AgeControl';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import { TREATED_PRODUCTS, type ItemCode } from '@/stains/interfaces/codes.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';
import { DraftItemText } from './DraftItemText';
import { DraftSwitch } from './DraftSwitch';
import { MissingAnswerNotice } from './MissingAnswerNotice';
import { QuestionHeading } from './QuestionHeading';
import { QuestionTitle } from './QuestionTitle';

function selectAge(fresh: boolean) {
  updateDraft({ fresh });
}

function getHeatLabel(t: TFunction, item: ItemCode): string {
  return t(isLaundered(item) ? 'triage.heatSwitch' : 'triage.unwashableHeatSwitch');
}

function getProductQuestion(t: TFunction, item: ItemCode): string {
  return t(isLaundered(item) ? 'triage.treatedQuestion' : 'triage.unwashableTreatedQuestion');
}

function getProductHint(t: TFunction, item: ItemCode): string {
  const hint = t('triage.treatedHint');
  return isLaundered(item) ? `${hint} ${t('triage.washedHint')}` : hint;
}

function AgeField() {
  const isFresh = useDraftValue(draft => draft.fresh ?? true);
  const hasAge = useStainExtent() === 'spot';
  return (
    <Activity mode={hasAge ? 'visible' : 'hidden'}>
      <AgeControl fresh={isFresh} onChange={selectAge} />
    </Activity>
  );
}

function ProductChips() {
  const { t } = useTranslation();
  const products = useDraftValue(draft => draft.treatedProducts);
  return (
    <MultiChipGroup
      label={t('triage.treatedSwitch')}
      options={TREATED_PRODUCTS}
      getOptionLabel={product => t(`treated.${product}`)}
      value={products}
      onChange={treatedProducts => updateDraft({ treatedProducts })}
    />
  );
}

function ProductFields() {
  const isTreated = useDraftValue(draft => draft.treated);
  if (!isTreated) {
    return null;
  }
  return (
    <View className="gap-2.5 pb-3">
      <AppText size="secondary">
        <DraftItemText getText={getProductQuestion} />
      </AppText>
      <MissingAnswerNotice question="treated" />
      <ProductChips />
      <AppText size="label" color="muted">
        <DraftItemText getText={getProductHint} />
      </AppText>
    </View>
  );
}

export function ConditionSection() {
  const { t } = useTranslation();
  return (
    <>
      <QuestionHeading stepNumber={3} title={<QuestionTitle question="condition" />} />
      <AgeField />
      <Panel className="px-4 py-1">
        <DraftSwitch field="treated" label={t('triage.treatedSwitch')} />
        <ProductFields />
        <DraftSwitch field="heatExposed" label={<DraftItemText getText={getHeatLabel} />} />
      </Panel>
    </>
  );
}
