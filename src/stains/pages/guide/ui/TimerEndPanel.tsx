import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TONE_FILL_CLASSES } from '@/components/common/tone';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useOverdueText } from '@/stains/hooks/timers/useOverdueText';
import type { Timer } from '@/stains/interfaces/timer.interface';

export function TimerEndPanel({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const overdueText = useOverdueText(timer);
  const isOverdue = overdueText !== null;
  const text = overdueText ?? t('timer.ready');
  const tone = isOverdue ? 'danger' : 'accent';
  // Not text, which changes each minute.
  useAnnouncement(t(isOverdue ? 'timer.rinseNow' : 'timer.ready'));

  return (
    <View
      accessible
      role="timer"
      aria-label={text}
      className={`min-h-[80px] flex-row items-center justify-center gap-3 rounded-card p-3 ${TONE_FILL_CLASSES[tone]}`}
    >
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
  );
}
