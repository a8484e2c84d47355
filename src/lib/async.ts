export type Subscribe = (listener: () => void) => () => void;

// One DOM listener for each signal: Node reports a leak above ten, and a session has more loops.
const abortListeners = new WeakMap<AbortSignal, Set<() => void>>();

/** Calls `listener` when `signal` aborts. Returns a function that removes the listener. */
export function addAbortListener(signal: AbortSignal, listener: () => void): () => void {
  const listeners = abortListeners.get(signal) ?? new Set();
  if (!abortListeners.has(signal)) {
    abortListeners.set(signal, listeners);
    signal.addEventListener('abort', () => listeners.forEach((callback) => callback()));
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves at the first event from any of `sources`, or when `signal` aborts. */
export function waitForEvent(sources: Subscribe[], signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribers = [
      addAbortListener(signal, resolveOnce),
      ...sources.map((source) => source(resolveOnce)),
    ];
    function resolveOnce(): void {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      resolve();
    }
  });
}

/** An event source that fires once, `delayMs` after subscription. */
export function createTimeoutSource(delayMs: number): Subscribe {
  return (listener) => {
    const timeout = setTimeout(listener, delayMs);
    return () => clearTimeout(timeout);
  };
}

/** Runs `operation` with a signal that aborts with `signal` or at an event from `source`. */
export async function runInterruptible<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  source: Subscribe,
  signal: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const unsubscribers = [addAbortListener(signal, abortOperation), source(abortOperation)];
  if (signal.aborted) abortOperation();
  try {
    return await operation(controller.signal);
  } finally {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }
}
