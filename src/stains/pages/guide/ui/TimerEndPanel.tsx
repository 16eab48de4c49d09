import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TONE_FILL_CLASSES } from '@/components/common/tone';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { lowercaseFirst } from '@/helpers/text.helper';
import { useOverdueText } from '@/stains/hooks/timers/useOverdueText';
import type { Timer } from '@/stains/interfaces/timer.interface';

interface TimerEndPanelProps {
  timer: Timer;
  /** Omitted from an overdue soak, whose text already names the action. */
  nextStepTitle?: string;
}

export function TimerEndPanel({ timer, nextStepTitle }: TimerEndPanelProps) {
  const { t } = useTranslation();
  const overdueText = useOverdueText(timer);
  const isOverdue = overdueText !== null;
  const text = overdueText ?? t('timer.ready');
  const nextStepText =
    isOverdue || nextStepTitle === undefined
      ? null
      : t('timer.nextStep', { step: lowercaseFirst(nextStepTitle) });
  const tone = isOverdue ? 'danger' : 'accent';
  // text is not announced, because it changes each minute.
  useAnnouncement(t(isOverdue ? 'timer.rinseNow' : 'timer.ready'));

  return (
    <View
      accessible
      role="timer"
      aria-label={nextStepText === null ? text : `${text}. ${nextStepText}`}
      className={`min-h-[80px] justify-center gap-1 rounded-card p-3 ${TONE_FILL_CLASSES[tone]}`}
    >
      <View className="flex-row items-center justify-center gap-3">
        <Icon name="alarm-outline" color={tone} size={36} />
        <AppText
          size={isOverdue ? 'instruction' : 'display'}
          weight="bold"
          color={tone}
          className="shrink"
        >
          {text}
        </AppText>
      </View>
      {nextStepText !== null && (
        <AppText weight="semibold" color={tone} className="text-center">
          {nextStepText}
        </AppText>
      )}
    </View>
  );
}
