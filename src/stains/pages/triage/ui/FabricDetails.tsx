import { Activity } from 'react';
import { useTranslation } from 'react-i18next';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { ColorChips } from '@/stains/components/ColorChips';
import { getSwitchLabel } from '@/stains/rules/labels.rule';
import { FABRIC_SWITCHES, listFabricSwitches } from '@/stains/rules/triage-form.rule';
import { updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';
import { DraftItemText } from './DraftItemText';
import { DraftSwitch } from './DraftSwitch';

/** Constant elements, so that a switch re-renders only when its value changes. */
const SWITCH_LABELS = {
  dryCleanOnly: <DraftItemText getText={(t, item) => getSwitchLabel(t, 'dryCleanOnly', item)} />,
  delicate: <DraftItemText getText={(t, item) => getSwitchLabel(t, 'delicate', item)} />,
};

function ColorField() {
  const selectedColor = useDraftValue(draft => draft.color);
  return <ColorChips value={selectedColor} onChange={color => updateDraft({ color })} />;
}

function FabricSwitches() {
  const fields = useDraftValue(listFabricSwitches);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Panel className="px-4 py-1">
      {FABRIC_SWITCHES.map(field => (
        <Activity key={field} mode={fields.includes(field) ? 'visible' : 'hidden'}>
          <DraftSwitch field={field} label={SWITCH_LABELS[field]} />
        </Activity>
      ))}
    </Panel>
  );
}

/** The optional answers of step 2. They stay visible when its item and fabric are collapsed. */
export function FabricDetails() {
  const { t } = useTranslation();
  return (
    <>
      <Overline text={t('triage.color')} />
      <ColorField />
      <FabricSwitches />
    </>
  );
}
