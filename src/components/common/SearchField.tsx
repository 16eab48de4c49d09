import { TextInput, View } from 'react-native';
import typeScale from '@/constants/type-scale.json';
import { usePalette } from '../hooks/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  clearLabel: string;
  value: string;
  onChangeText: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ label, clearLabel, ...inputProps }: SearchFieldProps) {
  const colors = usePalette();
  return (
    <View className="flex-row items-center rounded-field border border-border bg-surface pl-3">
      <Icon name="search-outline" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={typeScale.body.maxScale}
        placeholderTextColor={colors.muted}
        // text-body also sets lineHeight, which misaligns a single-line TextInput on iOS.
        className="min-h-12 min-w-0 flex-1 rounded-field px-2.5 font-onest text-[16px] text-foreground"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={clearLabel}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
