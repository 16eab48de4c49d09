import { useState } from 'react';
import { View } from 'react-native';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import { useTimerStatus } from '@/stains/hooks/timers/useTimerStatus';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { Countdown, type StepIllustration } from './Countdown';
import { TimerEndPanel } from './TimerEndPanel';

const PICTURE_HEIGHTS = { minHeight: 64, maxHeight: 200 };
/** In the compact layout, a long step has no picture. */
const COMPACT_PICTURE_HEIGHTS = { ...PICTURE_HEIGHTS, minHeight: 0 };
const COUNTDOWN_HEIGHTS = { minHeight: 80, maxHeight: 248 };

interface StepPictureProps {
  illustration: StepIllustration;
  /** Null when the step is not timed. */
  timer: Timer | null;
}

/** Takes the height that the rest of the step leaves: the illustration, or the started timer. */
export function StepPicture({ illustration, timer }: StepPictureProps) {
  const status = useTimerStatus(timer);
  const pictureHeights = useCompactLayout() ? COMPACT_PICTURE_HEIGHTS : PICTURE_HEIGHTS;
  const [height, setHeight] = useState(COUNTDOWN_HEIGHTS.minHeight);
  if (timer !== null && status === 'ready') {
    return <TimerEndPanel timer={timer} />;
  }
  const isStarted = timer !== null && status !== 'idle';
  return (
    <View
      className="grow"
      style={isStarted ? COUNTDOWN_HEIGHTS : pictureHeights}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {/* Absolute, so that the content does not add to the height. */}
      <View className={`absolute inset-0 ${isStarted ? '' : 'overflow-hidden'}`}>
        {isStarted && <Countdown timer={timer} illustration={illustration} height={height} />}
        {!isStarted && Math.round(height) >= PICTURE_HEIGHTS.minHeight && (
          <IllustrationPanel {...illustration} height={PICTURE_HEIGHTS.maxHeight} />
        )}
      </View>
    </View>
  );
}
