import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import { useExtendTimer } from '@/stains/hooks/timers/useExtendTimer';
import { usePauseTimer } from '@/stains/hooks/timers/usePauseTimer';
import { useReminderSwitch } from '@/stains/hooks/timers/useReminderSwitch';
import { useResetTimer } from '@/stains/hooks/timers/useResetTimer';
import { useStartTimer } from '@/stains/hooks/timers/useStartTimer';
import type { Timer, TimerStatus } from '@/stains/interfaces/timer.interface';
import { formatDuration } from '@/stains/rules/labels.rule';
import { findExtendedDuration, findExtensionSeconds } from '@/stains/rules/soak-extension.rule';
import { canResetTimer } from '@/stains/rules/timer.rule';
import { ReminderNotice } from './ReminderNotice';
import { TimerTile } from './TimerTile';

interface ExtendButtonProps {
  timer: Timer;
  onExtend: (durationSeconds: number) => void;
}

function ExtendButton({ timer, onExtend }: ExtendButtonProps) {
  const { t } = useTranslation();
  const durationSeconds = useClockValue(timer, now => findExtendedDuration(timer, now));
  const extensionSeconds = useClockValue(timer, now => findExtensionSeconds(timer, now));
  if (durationSeconds === null || extensionSeconds === null) {
    return null;
  }
  return (
    <ActionButton
      variant="tonal"
      size="small"
      label={t('timer.extend', { duration: formatDuration(t, extensionSeconds / 60) })}
      onPress={() => onExtend(durationSeconds)}
    />
  );
}

interface TimerControlsProps {
  timer: Timer;
  status: TimerStatus;
  /** Shown in the last row, whatever status is. */
  answerButtons: ReactNode;
}

export function TimerControls({ timer, status, answerButtons }: TimerControlsProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const startMutation = useStartTimer();
  const pauseMutation = usePauseTimer();
  const resetMutation = useResetTimer();
  const extendMutation = useExtendTimer();
  const latestMutation = [startMutation, pauseMutation, resetMutation, extendMutation].reduce(
    (latest, mutation) => (mutation.submittedAt > latest.submittedAt ? mutation : latest)
  );
  const reminder = useReminderSwitch(timer, latestMutation.data === 'schedule_failed');
  const canReset = useClockValue(timer, now => canResetTimer(timer, now));
  const target = { caseId: timer.caseId, stepId: timer.stepId };
  const resetTile = canReset && (
    <TimerTile
      icon="refresh"
      label={t('timer.reset')}
      onPress={() => resetMutation.mutate(target)}
    />
  );
  const errorNotice = latestMutation.isError && <SaveErrorNotice />;

  if (status === 'ready') {
    return (
      <>
        {errorNotice}
        <ExtendButton
          timer={timer}
          onExtend={durationSeconds => extendMutation.mutate({ ...target, durationSeconds })}
        />
        <View className="flex-row items-end gap-2">
          {resetTile}
          <View className="flex-1">{answerButtons}</View>
        </View>
      </>
    );
  }

  const isRunning = status === 'running';
  const icon = isRunning ? 'pause' : 'play';
  const labels = {
    idle: t('timer.start', { duration: formatDuration(t, timer.durationSeconds / 60) }),
    running: t('timer.pause'),
    paused: t('timer.resume'),
  };
  return (
    <>
      {errorNotice}
      {status === 'paused' && timer.maxDurationSeconds !== null && (
        <Notice
          tone="warning"
          icon="water-outline"
          text={insertNoBreakSpaces(
            t('timer.soakContinues', { duration: formatDuration(t, timer.maxDurationSeconds / 60) })
          )}
        />
      )}
      <ReminderNotice problem={reminder.problem} onDismiss={reminder.dismissProblem} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <ActionButton
          icon={isCompact ? undefined : icon}
          label={labels[status]}
          // The label of an idle timer can wrap. A single word moves the tiles to the next row.
          className={status === 'idle' ? 'flex-1' : 'grow'}
          onPress={() => (isRunning ? pauseMutation : startMutation).mutate(target)}
        />
        {resetTile}
        <TimerTile
          icon={reminder.isEnabled ? 'notifications' : 'notifications-off-outline'}
          label={t('reminder.toggle')}
          checked={reminder.isEnabled}
          onPress={reminder.toggleReminder}
        />
      </View>
      {answerButtons}
    </>
  );
}
