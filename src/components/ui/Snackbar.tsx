import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SlideIn } from './SlideIn';

interface SnackbarProps {
  text: string;
  actionLabel: string;
  onActionPress: () => void;
}

export function Snackbar({ text, actionLabel, onActionPress }: SnackbarProps) {
  useAnnouncement(text);
  return (
    <SlideIn distance={24}>
      <View className="flex-row items-center gap-3 rounded-button bg-header-control px-4 py-1">
        <AppText size="secondary" weight="medium" color="on-header" className="flex-1">
          {text}
        </AppText>
        <TextButton color="lime" label={actionLabel} onPress={onActionPress} />
      </View>
    </SlideIn>
  );
}
