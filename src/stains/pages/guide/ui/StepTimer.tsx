import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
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

const TOGGLE_BUTTONS = {
  idle: { icon: 'play', labelKey: 'timer.start' },
  running: { icon: 'pause', labelKey: 'timer.pause' },
  paused: { icon: 'play', labelKey: 'timer.resume' },
} as const;

interface StepTimerProps {
  target: TimerTarget;
  durationSeconds: number;
  timer: Timer | null;
}

export function StepTimer({ target, durationSeconds, timer }: StepTimerProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const startMutation = useStartTimer();
  const pauseMutation = usePauseTimer();
  const resetMutation = useResetTimer();
  const mutations = [startMutation, pauseMutation, resetMutation];
  const status = useClockValue(now => getTimerStatus(timer, durationSeconds, now));
  const toggleMutation = status === 'running' ? pauseMutation : startMutation;
  useAnnouncement(status === 'ready' ? t('timer.finished') : null);

  function runMutation(mutation: (typeof mutations)[number]) {
    mutations.forEach(timerMutation => timerMutation.reset());
    mutation.mutate(target);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <Countdown timer={timer} durationSeconds={durationSeconds} />
        <View className={isCompact ? 'w-full flex-row flex-wrap gap-2' : 'flex-1 gap-2'}>
          {status !== 'ready' && (
            <ActionButton
              variant="tonal"
              size="small"
              icon={isCompact ? undefined : TOGGLE_BUTTONS[status].icon}
              label={t(TOGGLE_BUTTONS[status].labelKey)}
              className={isCompact ? 'grow' : ''}
              onPress={() => runMutation(toggleMutation)}
            />
          )}
          <ActionButton
            variant="outline"
            size="small"
            icon={isCompact ? undefined : 'refresh'}
            label={t('timer.reset')}
            disabled={status === 'idle'}
            className={isCompact ? 'grow' : ''}
            onPress={() => runMutation(resetMutation)}
          />
        </View>
      </View>
      {mutations.some(mutation => mutation.isError) && <SaveErrorNotice />}
      {status !== 'ready' && (
        <ReminderSwitch
          target={target}
          isEnabled={timer?.reminderEnabled ?? false}
          failedOnStart={startMutation.data === 'schedule_failed'}
        />
      )}
    </View>
  );
}
