import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_FILL_CLASSES, type Tone } from './tone';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  text: string;
  title?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone, icon, text, title, children }: NoticeProps) {
  return (
    <View className={`gap-3 rounded-field p-3 ${TONE_FILL_CLASSES[tone]}`}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={tone} size={20} />
        <View className="flex-1 justify-center gap-0.5">
          {title !== undefined && (
            <AppText weight="semibold" color={tone}>
              {title}
            </AppText>
          )}
          <AppText size="secondary" weight="medium" color={tone}>
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

/** A danger Notice that the screen reader announces when it appears. */
export function ErrorNotice(props: Omit<NoticeProps, 'tone' | 'icon'>) {
  useAnnouncement(props.text);
  return <Notice tone="danger" icon="alert-circle-outline" {...props} />;
}
