import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONE_FILL_CLASSES, type Tone } from './tone';

interface IconDiscProps {
  icon: IconName;
  tone: Tone;
}

export function IconDisc({ icon, tone }: IconDiscProps) {
  return (
    <View
      className={`h-20 w-20 items-center justify-center rounded-full ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} color={tone} size={40} maxScale={1} />
    </View>
  );
}
