import type { ReactNode } from 'react';
import { AppPressable } from './AppPressable';
import { CheckBadge } from './CheckBadge';
import { InfoRow } from './InfoRow';

export function getRadioCardClasses(selected: boolean): string {
  const stateClasses = selected ? 'border-primary bg-accent-fill' : 'border-border bg-surface';
  return `rounded-card border-[1.5px] active:opacity-70 ${stateClasses}`;
}

interface RadioCardProps {
  illustration: ReactNode;
  label: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
}

export function RadioCard({ illustration, label, hint, selected, onPress }: RadioCardProps) {
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={selected}
      onPress={onPress}
      className={`w-full p-2.5 ${getRadioCardClasses(selected)}`}
    >
      <InfoRow leading={illustration} title={label} subtitle={hint} />
      {selected && <CheckBadge />}
    </AppPressable>
  );
}
