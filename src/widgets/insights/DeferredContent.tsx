import {useDeferredValue, type PropsWithChildren, type ReactNode} from 'react';

type DeferredContentProps = PropsWithChildren<{fallback: ReactNode}>;

/** Commits `fallback` first, so that a screen opens before years of doses have been counted. */
export const DeferredContent = ({
  fallback,
  children,
}: DeferredContentProps): ReactNode =>
  useDeferredValue(true, false) ? children : fallback;
