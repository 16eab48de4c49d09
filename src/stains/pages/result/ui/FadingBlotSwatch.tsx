import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { Blot } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';

interface FadingBlotSwatchProps extends Pick<FabricAnswers, 'item' | 'material' | 'color'> {
  blot: Blot;
  size: number;
}

/** A clean swatch with a tick fades in over the stained one. */
export function FadingBlotSwatch({ blot, ...swatchProps }: FadingBlotSwatchProps) {
  const badgeSize = Math.round(swatchProps.size / 3);
  const opacity = useSharedValue(0);
  const cleanStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(250, withTiming(1, { duration: 700 })));
  }, [opacity]);

  return (
    <View>
      <FabricSwatch edge="pinked" {...swatchProps} blot={blot} />
      <Animated.View style={[StyleSheet.absoluteFill, cleanStyle]}>
        <FabricSwatch edge="pinked" {...swatchProps} />
        <View className="absolute inset-0 items-center justify-center">
          <View
            className="items-center justify-center rounded-full bg-header"
            style={{ width: badgeSize, height: badgeSize }}
          >
            <Icon name="checkmark" color="lime" size={badgeSize * 0.6} maxScale={1} />
          </View>
        </View>
        <View className="absolute -right-9 top-0">
          <Icon name="sparkles" color="lime" size={30} maxScale={1} />
        </View>
        <View className="absolute -left-7 bottom-2">
          <Icon name="sparkles" color="lime" size={20} maxScale={1} />
        </View>
      </Animated.View>
    </View>
  );
}
