import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TONE_FILL_CLASSES, type Tone } from '@/components/common/tone';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';

interface NoticeLinkProps {
  tone: Tone;
  text: string;
  accessibilityHint: string;
  trailing: ReactNode;
  onPress: () => void;
}

/** A notice of one pressable row, which the screen reader announces when it appears. */
export function NoticeLink({ tone, text, trailing, ...pressableProps }: NoticeLinkProps) {
  useAnnouncement(text);
  return (
    <View className={`flex-row items-center rounded-field ${TONE_FILL_CLASSES[tone]}`}>
      <AppPressable
        {...pressableProps}
        role="button"
        className="min-h-12 flex-1 flex-row items-center gap-1 py-1 pl-3 active:opacity-60"
      >
        <AppText size="secondary" weight="semibold" color={tone} className="shrink">
          {text}
        </AppText>
        <Icon name="chevron-forward" color={tone} size={18} />
      </AppPressable>
      {trailing}
    </View>
  );
}
