import { Icon } from './Icon';

export function CheckboxIcon({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      color={checked ? 'accent' : 'muted'}
      size={24}
    />
  );
}
