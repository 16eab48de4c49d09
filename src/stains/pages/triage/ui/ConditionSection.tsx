import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { MultiChipGroup } from '@/components/common/ChipGroup';
import { Panel } from '@/components/common/Panel';
import { AgeControl } from '@/stains/components/AgeControl';
import { useStainExtent } from '@/stains/hooks/triage/useStainExtent';
import { TREATED_PRODUCTS } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { getDraftItem } from '@/stains/rules/triage-draft.rule';
import { updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';
import { DraftSwitch } from './DraftSwitch';
import { MissingAnswerNotice } from './MissingAnswerNotice';
import { QuestionHeading } from './QuestionHeading';

function isItemLaundered(draft: TriageDraft): boolean {
  return isLaundered(getDraftItem(draft));
}

function AgeFields() {
  const { t } = useTranslation();
  const isFresh = useDraftValue(draft => draft.fresh ?? true);
  const hasAge = useStainExtent() === 'spot';
  return (
    <>
      <QuestionHeading
        stepNumber={3}
        title={t(hasAge ? 'triage.conditionQuestion' : 'triage.wholeItemConditionQuestion')}
      />
      {hasAge && <AgeControl fresh={isFresh} onChange={fresh => updateDraft({ fresh })} />}
    </>
  );
}

function HeatSwitch() {
  const { t } = useTranslation();
  const isWashable = useDraftValue(isItemLaundered);
  return (
    <DraftSwitch
      field="heatExposed"
      label={t(isWashable ? 'triage.heatSwitch' : 'triage.unwashableHeatSwitch')}
    />
  );
}

function ProductChipsComponent() {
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

const ProductChips = memo(ProductChipsComponent);

function ProductFields() {
  const { t } = useTranslation();
  const isTreated = useDraftValue(draft => draft.treated);
  const isWashable = useDraftValue(isItemLaundered);
  if (!isTreated) {
    return null;
  }
  const question = t(isWashable ? 'triage.treatedQuestion' : 'triage.unwashableTreatedQuestion');
  const hints = [t('triage.treatedHint'), ...(isWashable ? [t('triage.washedHint')] : [])];
  return (
    <View className="gap-2.5 pb-3">
      <AppText size="secondary">{question}</AppText>
      <MissingAnswerNotice question="treated" />
      <ProductChips />
      <AppText size="label" color="muted">
        {hints.join(' ')}
      </AppText>
    </View>
  );
}

export function ConditionSection() {
  const { t } = useTranslation();
  return (
    <>
      <AgeFields />
      <Panel className="px-4 py-1">
        <DraftSwitch field="treated" label={t('triage.treatedSwitch')} />
        <ProductFields />
        <HeatSwitch />
      </Panel>
    </>
  );
}
