import type { IncidentState } from '@/domain/log/types';

/** Computes `selector` once per state, so a store subscription gets a stable result. */
export function memoizeByState<Result extends object>(
  selector: (state: IncidentState) => Result,
): (state: IncidentState) => Result {
  const resultsByState = new WeakMap<IncidentState, Result>();
  return (state) => {
    const result = resultsByState.get(state) ?? selector(state);
    resultsByState.set(state, result);
    return result;
  };
}
