import { memo } from 'react';
import type { IconName } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { updateDraft, useDraftValue } from '@/stains/store/triage-draft.store';

interface DraftSwitchProps {
  field: 'dryCleanOnly' | 'delicate' | 'treated' | 'heatExposed';
  icon: IconName;
  label: string;
}

function DraftSwitchComponent({ field, ...rowProps }: DraftSwitchProps) {
  const isOn = useDraftValue(draft => draft[field]);
  return (
    <SwitchRow {...rowProps} value={isOn} onChange={value => updateDraft({ [field]: value })} />
  );
}

export const DraftSwitch = memo(DraftSwitchComponent);
