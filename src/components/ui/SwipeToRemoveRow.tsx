import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { InfoRow, type InfoRowProps } from '../common/InfoRow';

const SWIPE_THRESHOLD = 110;

interface SwipeToRemoveRowProps extends InfoRowProps {
  removeLabel: string;
  onPress: () => void;
  /** The row slides back if the promise rejects; the caller shows the error. */
  onRemove: () => Promise<void>;
}

export function SwipeToRemoveRow({
  removeLabel,
  onPress,
  onRemove,
  ...rowProps
}: SwipeToRemoveRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeRow() {
    onRemove().catch(() => swipeableRef.current?.close());
  }

  function renderRemoveAction() {
    return (
      <View
        aria-hidden
        className="flex-1 flex-row items-center justify-end gap-2 bg-danger-fill px-5"
      >
        <Icon name="trash-outline" color="danger" />
        <AppText weight="semibold" color="danger">
          {removeLabel}
        </AppText>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={removeRow}
    >
      {/* React Native's own Pressable would also fire at the end of a swipe. */}
      <Pressable
        accessibilityRole="button"
        accessibilityActions={[{ name: 'activate' }, { name: 'remove', label: removeLabel }]}
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'remove' ? removeRow() : onPress()
        }
        onPress={onPress}
      >
        {({ pressed }) => (
          <View
            className={`rounded-card border border-border p-3 ${
              pressed ? 'bg-muted-fill' : 'bg-surface'
            }`}
          >
            <InfoRow {...rowProps} />
          </View>
        )}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({ container: { borderRadius: 16 } });
