import { useDepartmentServices } from './use-department-services';
import { useStoreSelector } from './use-store-selector';

export interface QueueCounts {
  pendingCount: number;
  reviewCount: number;
}

export function useQueueCounts(): QueueCounts {
  return useStoreSelector(useDepartmentServices().queue.store, (state) => ({
    pendingCount: state.pendingCount,
    reviewCount: state.refusedWrites.length + state.unreadableWrites.length,
  }));
}
