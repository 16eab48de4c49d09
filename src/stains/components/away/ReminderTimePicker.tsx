import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { getDayNumber } from '@/helpers/date.helper';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import { useTodayNumber } from '@/stains/hooks/device/useTodayNumber';
import { getReminderBaseTime, getReminderTimes } from '@/stains/rules/reminder.rule';

/** One press takes the suggested time. The other times are collapsed by default to limit the footer height. */
export function ReminderTimePicker({ onConfirm }: { onConfirm: (fireAt: Date) => void }) {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const todayNumber = useTodayNumber();
  const { times, defaultTime } = getReminderTimes(useClockValue(null, getReminderBaseTime));
  const [isExpanded, setIsExpanded] = useState(false);
  const [chosenTime, setChosenTime] = useState(defaultTime);
  const fireAt = new Date(times.includes(chosenTime) ? chosenTime : defaultTime);
  const labelKey = getDayNumber(fireAt) === todayNumber ? 'away.remind' : 'away.remindTomorrow';

  return (
    <>
      {isExpanded && (
        <View
          role="radiogroup"
          aria-label={t('away.reminderTime')}
          className="flex-row flex-wrap gap-2"
        >
          {times.map(time => (
            <Chip
              key={time}
              role="radio"
              label={formatTime(new Date(time))}
              selected={time === fireAt.getTime()}
              onPress={() => setChosenTime(time)}
            />
          ))}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <ActionButton
          icon="notifications-outline"
          label={t(labelKey, { time: formatTime(fireAt) })}
          onPress={() => onConfirm(fireAt)}
          className="flex-1"
        />
        <IconButton
          variant="outline"
          icon="time-outline"
          label={t('away.changeTime')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </>
  );
}
