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
        question="treated"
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
      icon="thermometer-outline"
      label={t(isWashable ? 'triage.heatSwitch' : 'triage.unwashableHeatSwitch')}
    />
  );
}

function ProductChips() {
  const { t } = useTranslation();
  const isTreated = useDraftValue(draft => draft.treated);
  const products = useDraftValue(draft => draft.treatedProducts);
  const isWashable = useDraftValue(isItemLaundered);
  if (!isTreated) {
    return null;
  }
  const question = t(isWashable ? 'triage.treatedQuestion' : 'triage.unwashableTreatedQuestion');
  const hints = [t('triage.treatedHint'), ...(isWashable ? [t('triage.washedHint')] : [])];
  return (
    <View className="gap-2.5 pb-3">
      <AppText size="secondary">{question}</AppText>
      <MultiChipGroup
        label={question}
        options={TREATED_PRODUCTS}
        getOptionLabel={product => t(`treated.${product}`)}
        value={products}
        onChange={treatedProducts => updateDraft({ treatedProducts })}
      />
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
        <DraftSwitch field="treated" icon="beaker-outline" label={t('triage.treatedSwitch')} />
        <ProductChips />
        <HeatSwitch />
      </Panel>
    </>
  );
}
