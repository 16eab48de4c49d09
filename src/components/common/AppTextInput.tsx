import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { useTextMetrics } from '../hooks/useTextMetrics';

export function AppTextInput({ className = '', ...inputProps }: Omit<TextInputProps, 'style'>) {
  const colors = usePalette();
  const { fontSize, lineHeight } = useTextMetrics('body');
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.muted}
      className={`font-onest text-foreground ${className}`}
      // lineHeight misaligns a single-line TextInput on iOS.
      style={inputProps.multiline ? { fontSize, lineHeight } : { fontSize }}
      {...inputProps}
    />
  );
}
