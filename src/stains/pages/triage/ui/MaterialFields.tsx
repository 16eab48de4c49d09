import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextButton } from '@/components/common/TextButton';
import { CareLabelResultNotice } from '@/stains/components/CareLabelResultNotice';
import { MaterialPicker } from '@/stains/components/MaterialPicker';
import { interpretCareLabel } from '@/stains/rules/care-label.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

export function MaterialFields() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, careLabel, updateDraft } = useTriageDraftStore();
  const labelResult = interpretCareLabel(careLabel);
  const matchesLabel =
    labelResult !== null &&
    labelResult.material === draft.material &&
    labelResult.delicate === draft.delicate &&
    labelResult.dryCleanOnly === draft.dryCleanOnly;

  return (
    <>
      <MaterialPicker value={draft.material} onChange={material => updateDraft({ material })} />
      <Panel className="px-4 py-1">
        <SwitchRow
          icon="shirt-outline"
          label={t('condition.dryCleanOnly')}
          value={draft.dryCleanOnly}
          onChange={dryCleanOnly => updateDraft({ dryCleanOnly })}
        />
        <SwitchRow
          icon="flower-outline"
          label={t('condition.delicate')}
          value={draft.delicate}
          onChange={delicate => updateDraft({ delicate })}
        />
        <TextButton
          icon="pricetag-outline"
          label={t('triage.readLabel')}
          onPress={() => navigation.navigate('CareLabel')}
        />
      </Panel>
      {matchesLabel && <CareLabelResultNotice result={labelResult} />}
    </>
  );
}
