import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppPressable } from '../common/AppPressable';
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
      <AppPressable
        role="button"
        accessibilityActions={[{ name: 'remove', label: removeLabel }]}
        onAccessibilityAction={removeRow}
        onPress={onPress}
        className="rounded-card border border-border bg-surface p-3 active:bg-muted-fill"
      >
        <InfoRow {...rowProps} />
      </AppPressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({ container: { borderRadius: 16 } });
