import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that only its creator can set. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
