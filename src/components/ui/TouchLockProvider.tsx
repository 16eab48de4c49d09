import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

const IsLockedContext = createContext(false);
const LockTouchesContext = createContext(() => {});

export function TouchLockProvider({ children }: PropsWithChildren) {
  // 0 means unlocked. A count, so that locking again restarts the timeout.
  const [lockCount, setLockCount] = useState(0);
  const lockTouches = useCallback(() => setLockCount(count => count + 1), []);

  useEffect(() => {
    if (lockCount > 0) {
      const timeout = setTimeout(() => setLockCount(0), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [lockCount]);

  return (
    <LockTouchesContext value={lockTouches}>
      <IsLockedContext value={lockCount > 0}>{children}</IsLockedContext>
    </LockTouchesContext>
  );
}

export function useIsTouchLocked(): boolean {
  return useContext(IsLockedContext);
}

/**
 * Returns a function that blocks touches for DOUBLE_TAP_TIMEOUT_MS. Call it when a tap replaces
 * the control at its position, so that the second tap of a double tap does nothing.
 */
export function useLockTouches(): () => void {
  return useContext(LockTouchesContext);
}

/** Locks touches on mount and each time contentKey changes. */
export function useTouchLockOnChange(contentKey: string): void {
  const lockTouches = useLockTouches();
  useLayoutEffect(lockTouches, [lockTouches, contentKey]);
}
