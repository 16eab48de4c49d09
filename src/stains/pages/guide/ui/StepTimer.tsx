import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import type { TimerTarget } from '@/stains/actions/shared/timer-change';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import { usePauseTimer } from '@/stains/hooks/timers/usePauseTimer';
import { useResetTimer } from '@/stains/hooks/timers/useResetTimer';
import { useStartTimer } from '@/stains/hooks/timers/useStartTimer';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getTimerStatus } from '@/stains/rules/timer.rule';
import { Countdown } from './Countdown';
import { ReminderSwitch } from './ReminderSwitch';

interface StepTimerProps {
  target: TimerTarget;
  durationSeconds: number;
  timer: Timer | null;
}

export function StepTimer({ target, durationSeconds, timer }: StepTimerProps) {
  const { t } = useTranslation();
  const startMutation = useStartTimer();
  const pauseMutation = usePauseTimer();
  const resetMutation = useResetTimer();
  const status = useClockValue(now => getTimerStatus(timer, durationSeconds, now));
  useAnnouncement(status === 'ready' ? t('timer.finished') : null);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <Countdown timer={timer} durationSeconds={durationSeconds} />
        <View className="min-w-[156px] max-w-full grow gap-2">
          {status === 'running' && (
            <ActionButton
              variant="tonal"
              size="small"
              icon="pause"
              label={t('timer.pause')}
              onPress={() => pauseMutation.mutate(target)}
            />
          )}
          {(status === 'idle' || status === 'paused') && (
            <ActionButton
              variant="tonal"
              size="small"
              icon="play"
              label={t(status === 'idle' ? 'timer.start' : 'timer.resume')}
              onPress={() => startMutation.mutate(target)}
            />
          )}
          <ActionButton
            variant="outline"
            size="small"
            icon="refresh"
            label={t('timer.reset')}
            disabled={status === 'idle'}
            onPress={() => resetMutation.mutate(target)}
          />
        </View>
      </View>
      {[startMutation, pauseMutation, resetMutation].some(mutation => mutation.isError) && (
        <SaveErrorNotice />
      )}
      <ReminderSwitch
        target={target}
        isEnabled={timer?.reminderEnabled ?? false}
        failedOnStart={startMutation.data === 'schedule_failed'}
      />
    </View>
  );
}
