import type { KeepAwakeAdapter } from '@/adapters/keep-awake/types';

export interface TestKeepAwake extends KeepAwakeAdapter {
  isActive: () => boolean;
}

export function createTestKeepAwake(): TestKeepAwake {
  const activeTags = new Set<string>();
  return {
    async activate(tag) {
      activeTags.add(tag);
    },
    async deactivate(tag) {
      activeTags.delete(tag);
    },
    isActive: () => activeTags.size > 0,
  };
}
