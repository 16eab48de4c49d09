import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useSheetDrag } from '../hooks/useSheetDrag';
import { BottomInset } from '../layout/BottomInset';
import { ModalOverlay } from './ModalOverlay';

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  closeLabel: string;
  onClose: () => void;
  onDismiss?: () => void;
  /** Stays visible below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetViewProps extends BottomSheetProps {
  drag: ReturnType<typeof useSheetDrag>;
}

function SheetViewComponent({
  drag,
  title,
  closeLabel,
  onClose,
  footer,
  children,
}: SheetViewProps) {
  const insets = useSafeAreaInsets();
  const { dragGesture, scrollGesture, animatedStyle, handleScroll } = drag;
  return (
    <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
      <AppPressable accessible={false} tabIndex={-1} onPress={onClose} className="min-h-4 grow" />
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[styles.sheet, animatedStyle]}>
          <View className="shrink rounded-t-sheet bg-surface">
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-outline" />
            <View className="flex-row items-start pl-4 pr-1">
              <AppText role="heading" size="title" weight="bold" className="flex-1 py-2">
                {title}
              </AppText>
              <IconButton variant="plain" icon="close" label={closeLabel} onPress={onClose} />
            </View>
            <GestureDetector gesture={scrollGesture}>
              <ScrollView
                focusable
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                alwaysBounceVertical={false}
                onScroll={handleScroll}
                scrollEventThrottle={16}
                contentContainerClassName="gap-3 px-4 py-2"
              >
                {children}
              </ScrollView>
            </GestureDetector>
            <View className="gap-2 px-4 pt-2">
              {footer}
              <BottomInset />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** A closing sheet does not re-render: it slides out with the content that it had. */
const SheetView = memo(SheetViewComponent, (_previousProps, props) => !props.visible);

/** Mounted only while the modal is shown, so that a closed sheet creates no gesture handlers. */
function SheetContent(props: BottomSheetProps) {
  const drag = useSheetDrag(props.visible, props.onClose);
  return <SheetView {...props} drag={drag} />;
}

export function BottomSheet(props: BottomSheetProps) {
  const { visible, title, onClose, onDismiss } = props;
  return (
    <ModalOverlay visible={visible} label={title} onClose={onClose} onDismiss={onDismiss}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetContent {...props} />
      </GestureHandlerRootView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({ sheet: { flexShrink: 1 } });
