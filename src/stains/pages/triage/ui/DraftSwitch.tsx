import { memo } from 'react';
import type { IconName } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { setScrollTarget, updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';

interface DraftSwitchProps {
  field: 'dryCleanOnly' | 'delicate' | 'treated' | 'heatExposed';
  icon: IconName;
  label: string;
}

function DraftSwitchComponent({ field, ...rowProps }: DraftSwitchProps) {
  const isOn = useDraftValue(draft => draft[field]);

  function handleChange(value: boolean) {
    updateDraft({ [field]: value });
    if (field === 'treated' && value) {
      // Brings the product chips into view.
      setScrollTarget('treated');
    }
  }

  return <SwitchRow {...rowProps} value={isOn} onChange={handleChange} />;
}

export const DraftSwitch = memo(DraftSwitchComponent);
