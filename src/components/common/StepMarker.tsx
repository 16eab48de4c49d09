import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const STATUS_CLASSES = {
  done: 'bg-lime',
  current: 'bg-primary',
  upcoming: 'bg-muted-fill',
};

interface StepMarkerProps {
  stepNumber: number;
  status: keyof typeof STATUS_CLASSES;
}

/** The circle has a fixed size, so the number uses the one text size that does not scale. */
export function StepMarker({ stepNumber, status }: StepMarkerProps) {
  return (
    <View
      aria-hidden
      className={`h-7 w-7 items-center justify-center rounded-full ${STATUS_CLASSES[status]}`}
    >
      {status === 'done' ? (
        <Icon name="checkmark" color="header" size={17} />
      ) : (
        <AppText size="tab" weight="bold" color={status === 'current' ? 'on-primary' : 'muted'}>
          {stepNumber}
        </AppText>
      )}
    </View>
  );
}
