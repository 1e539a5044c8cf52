import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For what starts out below the fold, so that the rest is on screen sooner. */
export const AfterFirstPaint = ({ children }: PropsWithChildren): ReactNode =>
  useDeferredValue(true, false) && children;
