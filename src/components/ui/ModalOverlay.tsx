import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ModalOverlayProps {
  visible: boolean;
  label: string;
  /** Also called by the Android back button. */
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
      <DoubleTapGuard contentKey={label}>{children}</DoubleTapGuard>
    </Modal>
  );
}
