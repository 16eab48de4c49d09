import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

interface SegmentProps {
  isDone: boolean;
  isCurrent: boolean;
}

function SegmentComponent({ isDone, isCurrent }: SegmentProps) {
  const fillStyle = useAnimatedStyle(() => ({ opacity: withTiming(isDone ? 1 : 0) }));
  return (
    <View className={`flex-1 rounded-full ${isCurrent ? 'bg-on-header' : 'bg-header-control'}`}>
      <Animated.View style={fillStyle}>
        <View className="h-[5px] rounded-full bg-lime" />
      </Animated.View>
    </View>
  );
}

const Segment = memo(SegmentComponent);

interface SegmentedProgressProps {
  label: string;
  segmentCount: number;
  /** Null before the first segment has begun. */
  currentIndex: number | null;
}

export function SegmentedProgress({ label, segmentCount, currentIndex }: SegmentedProgressProps) {
  const doneCount = currentIndex ?? 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={doneCount}
      className="flex-row gap-1"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment key={index} isDone={index < doneCount} isCurrent={index === currentIndex} />
      ))}
    </View>
  );
}
