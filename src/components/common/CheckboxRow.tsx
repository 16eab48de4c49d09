import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CheckboxIcon } from './CheckboxIcon';

interface CheckboxRowProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ label, checked, onPress }: CheckboxRowProps) {
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <CheckboxIcon checked={checked} />
      <AppText className="flex-1">{label}</AppText>
    </AppPressable>
  );
}
