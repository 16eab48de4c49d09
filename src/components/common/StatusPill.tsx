import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_FILL_CLASSES, type Tone } from './tone';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1 ${TONE_FILL_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} color={tone} size={15} />}
      <AppText size="label" weight="semibold" color={tone} className="shrink text-center">
        {label}
      </AppText>
    </View>
  );
}
