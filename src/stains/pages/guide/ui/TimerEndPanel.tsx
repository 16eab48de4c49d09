import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TONE_FILL_CLASSES } from '@/components/common/tone';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { formatDuration } from '@/stains/components/labels';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getOverdueSeconds } from '@/stains/rules/timer.rule';

export function TimerEndPanel({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const overdueMinutes = useClockValue(timer, now => {
    const overdueSeconds = getOverdueSeconds(timer, now);
    return overdueSeconds === null ? null : Math.floor(overdueSeconds / 60);
  });

  function getText(): string {
    if (overdueMinutes === null) {
      return t('timer.ready');
    }
    if (overdueMinutes === 0) {
      return t('timer.rinseNow');
    }
    const minutes = overdueMinutes < 60 ? overdueMinutes : overdueMinutes - (overdueMinutes % 60);
    return t('timer.overdue', { duration: formatDuration(t, minutes) });
  }

  const text = getText();
  const tone = overdueMinutes === null ? 'accent' : 'danger';
  useAnnouncement(t(overdueMinutes === null ? 'timer.ready' : 'timer.rinseNow'));

  return (
    <View
      accessible
      role="timer"
      aria-label={text}
      className={`min-h-[96px] flex-row items-center justify-center gap-3 rounded-card p-4 ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name="alarm-outline" color={tone} size={40} />
      <AppText
        size={overdueMinutes === null ? 'display' : 'lead'}
        weight="bold"
        color={tone}
        className="shrink"
      >
        {insertNoBreakSpaces(text)}
      </AppText>
    </View>
  );
}
