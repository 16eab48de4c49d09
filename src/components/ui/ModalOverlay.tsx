import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ModalOverlayProps {
  visible: boolean;
  label: string;
  /** Also called by the Android back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called on iOS only, after the closing animation. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function ModalOverlay({ visible, label, onClose, onDismiss, children }: ModalOverlayProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* onAccessibilityEscape alone does not prevent view flattening. */}
      <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1">
        {children}
      </View>
    </Modal>
  );
}
