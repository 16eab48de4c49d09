import { useLayoutEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useLockTouches } from './TouchLockProvider';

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
  const lockTouches = useLockTouches();

  // Locks on opening, and on closing or unmounting while open.
  useLayoutEffect(() => {
    if (visible) {
      lockTouches();
      return lockTouches;
    }
  }, [visible, lockTouches]);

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
      <DoubleTapGuard className="flex-1">{children}</DoubleTapGuard>
    </Modal>
  );
}
