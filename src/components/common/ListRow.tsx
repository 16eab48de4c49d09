import type { ReactNode } from 'react';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { InfoRow, type InfoRowProps } from './InfoRow';

interface ListRowProps extends InfoRowProps {
  /** Shown below the row, at its full width. */
  footer?: ReactNode;
  onPress: () => void;
}

export function ListRow({ onPress, trailing, footer, ...rowProps }: ListRowProps) {
  const chevron = !rowProps.badge && <Icon name="chevron-forward" size={18} />;
  return (
    <AppPressable
      role="button"
      onPress={onPress}
      className="gap-2.5 rounded-card border border-border bg-surface p-3 active:opacity-70"
    >
      <InfoRow {...rowProps} trailing={trailing ?? chevron} />
      {footer}
    </AppPressable>
  );
}
