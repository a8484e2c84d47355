import { createContext, use } from 'react';

import type { ReadonlyStore } from '@/lib/readonly-store';

import { useServices } from './use-services';
import { useStoreSelector } from './use-store-selector';

/** Replaces the ticker for a subtree, as replay does. */
export const FrozenTimeContext = createContext<ReadonlyStore<number> | null>(null);

/** The corrected time in epoch milliseconds. Re-renders every second, so call it only in leaves. */
export function useNow(): number;
/** Re-renders only when the result of `selector` changes. */
export function useNow<Selection>(selector: (now: number) => Selection): Selection;
export function useNow(selector: (now: number) => unknown = (now) => now): unknown {
  const { ticker } = useServices();
  return useStoreSelector(use(FrozenTimeContext) ?? ticker, selector);
}
