import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';

/** Replaces the swatch of a row whose record cannot be shown. */
export function AlertTile() {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-field bg-warning-fill">
      <Icon name="alert-circle-outline" color="warning" />
    </View>
  );
}
