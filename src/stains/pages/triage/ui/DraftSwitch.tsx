import { memo, type ReactElement } from 'react';
import { SwitchRow } from '@/components/common/SwitchRow';
import { setScrollTarget, updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';

interface DraftSwitchProps {
  field: 'dryCleanOnly' | 'delicate' | 'treated' | 'heatExposed';
  label: string | ReactElement;
}

function DraftSwitchComponent({ field, label }: DraftSwitchProps) {
  const isOn = useDraftValue(draft => draft[field]);

  function handleChange(value: boolean) {
    updateDraft({ [field]: value });
    if (field === 'treated' && value) {
      // Brings the product chips into view.
      setScrollTarget('treated');
    }
  }

  return <SwitchRow label={label} value={isOn} onChange={handleChange} />;
}

export const DraftSwitch = memo(DraftSwitchComponent);
