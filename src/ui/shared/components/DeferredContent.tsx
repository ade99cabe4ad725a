import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** Mounts `children` after the screen's first paint. */
export function DeferredContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) && children;
}
