import { View } from 'react-native';
import { AppTextInput } from './AppTextInput';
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
  return (
    <View className="flex-row items-center rounded-field border border-border bg-surface pl-3">
      <Icon name="search-outline" />
      <AppTextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 rounded-field px-2.5"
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
