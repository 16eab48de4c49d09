import { useTranslation } from 'react-i18next';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { ColorChips } from '@/stains/components/ColorChips';
import { getSwitchLabel } from '@/stains/rules/labels.rule';
import { getDraftItem } from '@/stains/rules/triage-draft.rule';
import { listFabricSwitches } from '@/stains/rules/triage-form.rule';
import { updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';
import { DraftSwitch } from './DraftSwitch';

function ColorField() {
  const selectedColor = useDraftValue(draft => draft.color);
  return <ColorChips value={selectedColor} onChange={color => updateDraft({ color })} />;
}

function FabricSwitches() {
  const { t } = useTranslation();
  const item = useDraftValue(getDraftItem);
  const fields = useDraftValue(listFabricSwitches);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Panel className="px-4 py-1">
      {fields.map(field => (
        <DraftSwitch key={field} field={field} label={getSwitchLabel(t, field, item)} />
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
