import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { InfoRow } from '@/components/common/InfoRow';
import { Panel } from '@/components/common/Panel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSetUnitSystem } from '@/stains/hooks/preferences/useSetUnitSystem';
import { useUnitSystem } from '@/stains/hooks/preferences/useUnitSystem';
import { UNIT_SYSTEMS, type UnitSystem } from '@/stains/interfaces/guide.interface';
import { useRegionSettings } from '@/stains/providers/RegionProvider';
import { getRegionUnitSystem } from '@/stains/rules/preferences.rule';

export function UnitSystemPanel() {
  const { t } = useTranslation();
  const regionUnitSystem = getRegionUnitSystem(useRegionSettings().countryCode);
  const unitSystem = useUnitSystem();
  const mutation = useSetUnitSystem();
  const source = unitSystem === regionUnitSystem ? 'region' : 'override';

  // Choosing the system of the region removes the override.
  function selectUnitSystem(value: UnitSystem) {
    mutation.mutate(value === regionUnitSystem ? null : value);
  }

  return (
    <Panel className="gap-3 p-4">
      <InfoRow
        leading={<IconTile icon="beaker-outline" />}
        title={t('settings.units')}
        subtitle={t(`settings.unitSources.${source}`)}
      />
      <SegmentedControl
        label={t('settings.units')}
        options={UNIT_SYSTEMS.map(value => ({ value, label: t(`settings.unitSystems.${value}`) }))}
        value={unitSystem}
        onChange={selectUnitSystem}
      />
      {mutation.isError && <SaveErrorNotice />}
    </Panel>
  );
}
