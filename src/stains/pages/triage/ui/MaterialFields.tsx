import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextButton } from '@/components/common/TextButton';
import { CareLabelResultNotice } from '@/stains/components/CareLabelResultNotice';
import { MaterialPicker } from '@/stains/components/MaterialPicker';
import { useEffectiveDraft } from '@/stains/hooks/triage/useEffectiveDraft';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

export function MaterialFields() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft: enteredDraft, updateDraft, clearCareLabel } = useTriageDraftStore();
  const { draft, labelResult } = useEffectiveDraft();

  /** The switches that the label turned on stay on until the user turns them off. */
  function showMaterialPicker() {
    updateDraft({ dryCleanOnly: draft.dryCleanOnly, delicate: draft.delicate });
    clearCareLabel();
  }

  function getSwitchProps(field: 'dryCleanOnly' | 'delicate') {
    const isSetByLabel = draft[field] && !enteredDraft[field];
    return {
      label: t(`condition.${field}`),
      value: draft[field],
      disabled: isSetByLabel,
      onChange: (value: boolean) => updateDraft({ [field]: value }),
    };
  }

  return (
    <>
      {labelResult === null ? (
        <MaterialPicker value={draft.material} onChange={material => updateDraft({ material })} />
      ) : (
        <CareLabelResultNotice result={labelResult}>
          <ActionButton
            variant="outline"
            size="small"
            label={t('careLabel.clear')}
            onPress={showMaterialPicker}
          />
        </CareLabelResultNotice>
      )}
      <Panel className="px-4 py-1">
        <SwitchRow icon="shirt-outline" {...getSwitchProps('dryCleanOnly')} />
        <SwitchRow icon="flower-outline" {...getSwitchProps('delicate')} />
        <TextButton
          icon="pricetag-outline"
          label={t(labelResult === null ? 'triage.readLabel' : 'careLabel.edit')}
          onPress={() => navigation.navigate('CareLabel')}
        />
      </Panel>
    </>
  );
}
