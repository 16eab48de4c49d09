import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFontScale } from '../hooks/useFontScale';
import { usePalette } from '../hooks/usePalette';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const THUMB_TRAVEL = 20;
/** At a font scale of 1. With less room, the track moves below the label. */
const MIN_LABEL_WIDTH = 105;

function SwitchTrackComponent({ value }: { value: boolean }) {
  const colors = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={`w-[50px] items-start rounded-full p-0.5 ${value ? 'bg-lime-dark' : 'bg-outline'}`}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors['on-header'] }, thumbStyle]} />
    </View>
  );
}

const SwitchTrack = memo(SwitchTrackComponent);

interface SwitchRowProps {
  icon?: IconName;
  /** An element must render a string, which is then the accessible name. Omit icon with it. */
  label: string | ReactElement;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch, so that the target is 48 dp and has one accessible name. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps) {
  const minWidth = MIN_LABEL_WIDTH * useFontScale(2);
  return (
    <AppPressable
      role="switch"
      aria-label={typeof label === 'string' ? label : undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 py-2 active:opacity-70"
    >
      {icon && <Icon name={icon} />}
      <AppText weight="medium" className="flex-1" style={{ minWidth }}>
        {label}
      </AppText>
      <SwitchTrack value={value} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({ thumb: { width: 26, height: 26, borderRadius: 13 } });
