import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { MultiChipGroup } from '@/components/common/ChipGroup';
import { Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import { AgeControl } from '@/stains/components/AgeControl';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

/** Display order: "Something else" comes last. */
const TREATED_OPTIONS: TreatedCode[] = ['water', 'soap', 'commercial_remover', 'bleach', 'unknown'];

export function ConditionFields() {
  const { t } = useTranslation();
  const { draft, updateDraft } = useTriageDraftStore();
  return (
    <>
      <AgeControl fresh={draft.fresh} onChange={fresh => updateDraft({ fresh })} />
      <Panel className="px-4 py-1">
        <SwitchRow
          icon="beaker-outline"
          label={t('triage.treatedSwitch')}
          value={draft.treated}
          onChange={treated => updateDraft({ treated })}
        />
        {draft.treated && (
          <View className="gap-2.5 pb-2">
            <AppText size="secondary">{t('triage.treatedQuestion')}</AppText>
            <MultiChipGroup
              label={t('triage.treatedQuestion')}
              options={TREATED_OPTIONS}
              getOptionLabel={code => t(`treated.${code}`)}
              value={draft.treatedCodes}
              onChange={treatedCodes => updateDraft({ treatedCodes })}
            />
            <AppText size="label" color="muted">
              {t('triage.treatedHint')}
            </AppText>
          </View>
        )}
        <SwitchRow
          icon="thermometer-outline"
          label={t('triage.heatSwitch')}
          value={draft.heatExposed}
          onChange={heatExposed => updateDraft({ heatExposed })}
        />
      </Panel>
    </>
  );
}
