import type { NetworkAdapter } from '@/adapters/network/types';

export interface TestNetwork extends NetworkAdapter {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
