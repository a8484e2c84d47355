import { shallow } from 'zustand/shallow';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { ReadonlyStore } from '@/lib/readonly-store';

/** Re-renders only when the selection changes by shallow comparison, so it may be a new object. */
export function useStoreSelector<State, Selection>(
  store: ReadonlyStore<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStoreWithEqualityFn(store, selector, shallow);
}
