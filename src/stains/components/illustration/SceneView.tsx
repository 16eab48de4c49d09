import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { type SvgProps } from 'react-native-svg';
import type { Scene, Subject } from './scene.interface';

const SCENE_WIDTH = 240;
const SCENE_HEIGHT = 160;
const MOVEMENT = { duration: 700, easing: Easing.out(Easing.back(1.6)) };

/** Every path inherits these presentation attributes. */
const LAYER_PROPS: SvgProps = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`,
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

interface SceneViewProps {
  scene: Scene;
  subject: Subject;
  height: number;
  /** The value of currentColor, which arrows and markers use. */
  markerColor: string;
}

/**
 * The foreground moves as a native view, so no SVG is redrawn during the movement.
 * withTiming obeys the reduce-motion setting.
 */
export function SceneView({ scene, subject, height, markerColor }: SceneViewProps) {
  const scale = height / SCENE_HEIGHT;
  const [startX, startY] = scene.startOffset;
  const offsetRatio = useSharedValue(1);
  const foregroundStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetRatio.get() * startX * scale },
      { translateY: offsetRatio.get() * startY * scale },
    ],
  }));
  useEffect(() => {
    offsetRatio.set(withTiming(0, MOVEMENT));
  }, [offsetRatio]);

  return (
    <View
      aria-hidden
      testID="technique-illustration"
      className="max-w-full shrink"
      style={{ width: SCENE_WIDTH * scale, height }}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg {...LAYER_PROPS} color={markerColor}>
          {scene.renderBackground(subject)}
        </Svg>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, foregroundStyle]}>
        <Svg {...LAYER_PROPS} color={markerColor}>
          {scene.renderForeground(subject)}
        </Svg>
      </Animated.View>
    </View>
  );
}
