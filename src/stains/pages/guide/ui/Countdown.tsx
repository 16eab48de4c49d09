import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { formatCountdown } from '@/helpers/date.helper';
import {
  TechniqueIllustration,
  type TechniqueIllustrationProps,
} from '@/stains/components/illustration/TechniqueIllustration';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getRemainingSeconds } from '@/stains/rules/timer.rule';

const SECONDS_PER_HOUR = 3600;
/** The smallest ring that encloses the digits. Below it, they are laid out beside the ring. */
const MIN_ENCLOSING_RING_SIZE = 216;
/** The width of the digits, their gap and the gutters. */
const WIDTH_BESIDE_RING = 236;

export type StepIllustration = Omit<TechniqueIllustrationProps, 'height'>;

interface CountdownProps {
  timer: Timer;
  illustration: StepIllustration;
  height: number;
}

/** The only component of the guide that re-renders each second. */
function CountdownDial({
  timer,
  illustration,
  height,
  caption,
}: CountdownProps & { caption: string }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const remainingSeconds = useClockValue(timer, now => getRemainingSeconds(timer, now));
  const remainingText = formatCountdown(remainingSeconds);
  const isEnclosing = height >= MIN_ENCLOSING_RING_SIZE;
  const ringSize = isEnclosing ? height : Math.min(height, width - WIDTH_BESIDE_RING);
  const readout = (
    <View className="items-center">
      <AppText
        size={remainingSeconds >= SECONDS_PER_HOUR ? 'timerWithHours' : 'timer'}
        weight="bold"
        color={timer.running ? 'foreground' : 'muted'}
        style={styles.digits}
      >
        {remainingText}
      </AppText>
      <AppText size="timerCaption" color="muted">
        {caption}
      </AppText>
    </View>
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={`${t('timer.remainingLabel', { duration: remainingText })}, ${caption}`}
      className="flex-1 flex-row items-center justify-center gap-4"
    >
      <ProgressRing size={ringSize} fraction={remainingSeconds / timer.durationSeconds}>
        <TechniqueIllustration {...illustration} height={ringSize * (isEnclosing ? 0.34 : 0.52)} />
        {isEnclosing && readout}
      </ProgressRing>
      {!isEnclosing && readout}
    </View>
  );
}

export function Countdown(props: CountdownProps) {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { endsAt } = props.timer;
  const caption =
    endsAt === null ? t('timer.paused') : t('timer.endsAt', { time: formatTime(new Date(endsAt)) });
  return <CountdownDial {...props} caption={caption} />;
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -2 },
});
