import { View } from 'react-native';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-muted-fill p-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const stateClasses = isSelected ? 'border-primary bg-accent-fill' : 'border-transparent';
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-[38%] max-w-full grow justify-center rounded-field border-[1.5px] px-3 py-1 active:opacity-70 ${stateClasses}`}
          >
            <AppText
              size="secondary"
              weight="semibold"
              color={isSelected ? 'foreground' : 'muted'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
