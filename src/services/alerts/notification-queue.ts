export type EnqueueOperation = (operation: () => Promise<unknown>) => void;

/** Runs operations one at a time, so a cancellation never overtakes the scheduling before it. */
export function createNotificationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return (operation) => {
    lastOperation = lastOperation.then(operation).catch((error: unknown) => {
      console.warn('Notification operation failed', error);
    });
  };
}
