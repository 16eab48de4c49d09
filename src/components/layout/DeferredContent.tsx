import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Read at mount. False renders children with the page. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** For content outside the initial viewport: children mount after the page's first commit. */
export function DeferredContent({ isDeferred = true, children }: DeferredContentProps) {
  const isMounted = useDeferredValue(true, !isDeferred);
  return isMounted ? children : null;
}
