import type { StoreApi } from 'zustand/vanilla';

import { listHydrants, listPreplans } from '@/api/generated/sdk.gen';
import type { HydrantList, PreplanList } from '@/api/generated/types.gen';
import { zHydrantList, zPreplanList } from '@/api/generated/zod.gen';
import type { ReadonlyStore } from '@/lib/readonly-store';
import type { CachedResource } from '@/services/resources/cached-resource';
import type { FeatureStoreContext } from '@/stores/feature-store-context';

import { createPlanPromptStore, type PlanPromptState } from './plan-prompt-store';
import { createPreplanFileStore, type PreplanFileState } from './preplan-file-store';
import { createResolvedAddressStore, type ResolvedAddressState } from './resolved-address-store';
import { createTileStore, type TileState } from './tile-store';

export interface MapStores {
  hydrants: CachedResource<HydrantList>;
  preplans: CachedResource<PreplanList>;
  preplanFiles: ReadonlyStore<PreplanFileState>;
  planPrompts: StoreApi<PlanPromptState>;
  resolvedAddresses: StoreApi<ResolvedAddressState>;
  tiles: StoreApi<TileState>;
}

export function createMapStores(context: FeatureStoreContext): MapStores {
  const { resources } = context.departmentServices;
  const preplans = resources.open<PreplanList>({
    name: 'preplans',
    schema: zPreplanList,
    load: listPreplans,
  });
  return {
    hydrants: resources.open<HydrantList>({
      name: 'hydrants',
      schema: zHydrantList,
      load: listHydrants,
    }),
    preplans,
    preplanFiles: createPreplanFileStore(context, preplans),
    planPrompts: createPlanPromptStore(context),
    resolvedAddresses: createResolvedAddressStore(context),
    tiles: createTileStore(context),
  };
}
