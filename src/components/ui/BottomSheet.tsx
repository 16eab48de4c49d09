import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { BottomInset } from '../layout/BottomInset';
import { ModalOverlay } from './ModalOverlay';
import { SlideIn } from './SlideIn';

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

export function BottomSheet({
  title,
  closeLabel,
  footer,
  children,
  ...overlayProps
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const { onClose } = overlayProps;
  return (
    <ModalOverlay label={title} {...overlayProps}>
      <View className="flex-1 bg-black/60" style={{ paddingTop: insets.top }}>
        <AppPressable accessible={false} tabIndex={-1} onPress={onClose} className="min-h-4 grow" />
        <SlideIn distance={160} style={styles.sheet}>
          <View className="shrink rounded-t-sheet bg-surface">
            <View className="flex-row items-start pl-4 pr-1 pt-3">
              <AppText role="heading" size="title" weight="bold" className="flex-1 py-2">
                {title}
              </AppText>
              <IconButton variant="plain" icon="close" label={closeLabel} onPress={onClose} />
            </View>
            <ScrollView
              focusable
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-4 py-2"
            >
              {children}
            </ScrollView>
            <View className="gap-2 px-4 pt-2">
              {footer}
              <BottomInset />
            </View>
          </View>
        </SlideIn>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({ sheet: { flexShrink: 1 } });
