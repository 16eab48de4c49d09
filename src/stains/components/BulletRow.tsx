import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { insertNoBreakSpaces } from '@/helpers/text.helper';

const ICONS = { danger: 'close-circle', warning: 'alert-circle' } as const;

export type BulletColor = keyof typeof ICONS;

export function BulletRow({ color, text }: { color: BulletColor; text: string }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={ICONS[color]} color={color} />
      <AppText className="flex-1">{insertNoBreakSpaces(text)}</AppText>
    </View>
  );
}
