import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useTextMetrics } from '@/components/hooks/useTextMetrics';
import { insertNoBreakSpaces } from '@/helpers/text.helper';

interface StepLinesProps {
  /** One action per line, separated by `\n`. */
  text: string;
  size?: 'instruction' | 'body';
}

export function StepLines({ text, size = 'instruction' }: StepLinesProps) {
  const { lineHeight } = useTextMetrics(size);
  return (
    <View className="gap-1.5">
      {text.split('\n').map(line => (
        <View key={line} className="flex-row gap-2.5">
          <View className="justify-center" style={{ height: lineHeight }}>
            <View className="h-2 w-2 rounded-full bg-lime-dark" />
          </View>
          <AppText size={size} weight={size === 'body' ? 'regular' : 'medium'} className="flex-1">
            {insertNoBreakSpaces(line)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
