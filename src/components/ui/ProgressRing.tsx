import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';

const VIEW_BOX_SIZE = 128;
const STROKE_WIDTH = 7;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = (VIEW_BOX_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  /** The diameter in dp. */
  size: number;
  children: ReactNode;
}

export function ProgressRing({ fraction, size, children }: ProgressRingProps) {
  const colors = usePalette();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction)),
  }));
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <AnimatedCircle
            {...CIRCLE_PROPS}
            animatedProps={arcProps}
            stroke={colors['lime-dark']}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
