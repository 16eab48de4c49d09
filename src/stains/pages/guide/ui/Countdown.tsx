import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { formatCountdown } from '@/helpers/date.helper';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getRemainingSeconds } from '@/stains/rules/timer.rule';

const SECONDS_PER_HOUR = 3600;

interface CountdownProps {
  timer: Timer | null;
  durationSeconds: number;
}

/** The only component of the guide that re-renders each second. */
export function Countdown({ timer, durationSeconds }: CountdownProps) {
  const { t } = useTranslation();
  const remainingSeconds = useClockValue(now =>
    timer === null ? durationSeconds : getRemainingSeconds(timer, now)
  );
  const remainingText = formatCountdown(remainingSeconds);
  const isReady = remainingSeconds === 0;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('timer.remainingLabel', { duration: remainingText })}
    >
      <ProgressRing fraction={isReady ? 1 : remainingSeconds / durationSeconds}>
        {isReady ? (
          <>
            <Icon name="checkmark" color="accent" size={34} />
            <AppText size="toolbar" weight="bold" color="accent">
              {t('timer.ready')}
            </AppText>
          </>
        ) : (
          <>
            <AppText
              size={remainingSeconds >= SECONDS_PER_HOUR ? 'toolbar' : 'timer'}
              weight="bold"
              style={styles.digits}
            >
              {remainingText}
            </AppText>
            <AppText size="subtitle" color="muted">
              {t('timer.total', { duration: formatCountdown(durationSeconds) })}
            </AppText>
          </>
        )}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -1.5 },
});
