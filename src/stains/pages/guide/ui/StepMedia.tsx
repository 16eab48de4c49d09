import { useState } from 'react';
import { View } from 'react-native';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import { useTimerStatus } from '@/stains/hooks/timers/useTimerStatus';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { Countdown, type StepIllustration } from './Countdown';
import { TimerEndPanel } from './TimerEndPanel';

const ILLUSTRATION_HEIGHTS = { minHeight: 40, maxHeight: 200 };
/** In the compact layout, a long step has no illustration. */
const COMPACT_ILLUSTRATION_HEIGHTS = { ...ILLUSTRATION_HEIGHTS, minHeight: 0 };
const MIN_COMPACT_ILLUSTRATION_HEIGHT = 64;
const COUNTDOWN_HEIGHTS = { minHeight: 80, maxHeight: 248 };

interface StepMediaProps {
  illustration: StepIllustration;
  /** Null when the step is not timed. */
  timer: Timer | null;
  /** Shown once timer has ended. */
  nextStepTitle?: string;
}

/**
 * Takes the height that the rest of the step leaves: the illustration, or the started timer.
 * Needs a key per step, because it is not measured again once it has collapsed.
 */
export function StepMedia({ illustration, timer, nextStepTitle }: StepMediaProps) {
  const status = useTimerStatus(timer);
  const isCompact = useCompactLayout();
  const illustrationHeights = isCompact ? COMPACT_ILLUSTRATION_HEIGHTS : ILLUSTRATION_HEIGHTS;
  const [height, setHeight] = useState(COUNTDOWN_HEIGHTS.minHeight);
  if (timer !== null && status === 'ready') {
    return <TimerEndPanel timer={timer} nextStepTitle={nextStepTitle} />;
  }
  const isStarted = timer !== null && status !== 'idle';
  const fitsIllustration = !isCompact || Math.round(height) >= MIN_COMPACT_ILLUSTRATION_HEIGHT;
  const isEmptyGap = !isStarted && !fitsIllustration && height > 0;
  if (isEmptyGap) {
    return null;
  }
  return (
    <View
      testID="step-picture"
      className="grow"
      style={isStarted ? COUNTDOWN_HEIGHTS : illustrationHeights}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {/* Absolute, so that the content does not add to the height. */}
      <View className={`absolute inset-0 ${isStarted ? '' : 'overflow-hidden'}`}>
        {isStarted && <Countdown timer={timer} illustration={illustration} height={height} />}
        {!isStarted && fitsIllustration && (
          <IllustrationPanel {...illustration} height={ILLUSTRATION_HEIGHTS.maxHeight} />
        )}
      </View>
    </View>
  );
}
