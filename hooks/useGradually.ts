import { useDeferredValue } from 'react';

/** The first few items at once, and the rest after that has been drawn. */
export function useGradually<T>(items: readonly T[], firstCount: number): readonly T[] {
  const isDrawn = useDeferredValue(true, items.length <= firstCount);
  return isDrawn ? items : items.slice(0, firstCount);
}
