import type { FeatureCollection } from 'geojson';

import type {
  AddressLookup,
  DeleteHydrantData,
  DeletePreplanData,
  GetPreplanFileData,
  Hydrant,
  HydrantList,
  KnownAddress,
  ListHydrantsData,
  ListPreplansData,
  LookUpAddressData,
  Preplan,
  PreplanList,
  UpdateHydrantData,
  UpdatePreplanData,
} from '@/api/generated/types.gen';

import { defineFakeRoute, FakeApiError, FakeFile, type FakeRoute } from '../route';

export interface FakeMapData {
  hydrants: Hydrant[];
  preplans: Preplan[];
  /** By pre-plan id. */
  overlays: Record<string, FeatureCollection>;
  addresses: KnownAddress[];
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  fields: Partial<Item>,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new FakeApiError(404, 'notFound');
  return Object.assign(item, fields);
}

/** Parsing files is a business rule, so a test that uploads one adds its own canned answer. */
export function createMapRoutes(initialData: Partial<FakeMapData> = {}): FakeRoute[] {
  const data: FakeMapData = {
    hydrants: [],
    preplans: [],
    overlays: {},
    addresses: [],
    ...initialData,
  };
  return [
    defineFakeRoute<ListHydrantsData, HydrantList>({
      method: 'GET',
      url: '/hydrants',
      hasEtag: true,
      handle: () => ({ hydrants: data.hydrants }),
    }),
    defineFakeRoute<UpdateHydrantData, Hydrant>({
      method: 'PATCH',
      url: '/hydrants/{hydrantId}',
      handle: ({ path, body }) => updateItem(data.hydrants, path.hydrantId, body),
    }),
    defineFakeRoute<DeleteHydrantData, void>({
      method: 'DELETE',
      url: '/hydrants/{hydrantId}',
      handle: ({ path }) => {
        data.hydrants = data.hydrants.filter(({ id }) => id !== path.hydrantId);
      },
    }),
    defineFakeRoute<ListPreplansData, PreplanList>({
      method: 'GET',
      url: '/preplans',
      hasEtag: true,
      handle: () => ({ preplans: data.preplans }),
    }),
    defineFakeRoute<UpdatePreplanData, Preplan>({
      method: 'PATCH',
      url: '/preplans/{preplanId}',
      handle: ({ path, body }) => updateItem(data.preplans, path.preplanId, body),
    }),
    defineFakeRoute<DeletePreplanData, void>({
      method: 'DELETE',
      url: '/preplans/{preplanId}',
      handle: ({ path }) => {
        data.preplans = data.preplans.filter(({ id }) => id !== path.preplanId);
      },
    }),
    defineFakeRoute<GetPreplanFileData, FakeFile>({
      method: 'GET',
      url: '/preplans/{preplanId}/file',
      handle: ({ path }) => {
        const overlay = data.overlays[path.preplanId];
        return overlay
          ? new FakeFile(Buffer.from(JSON.stringify(overlay)), {
              'content-type': 'application/geo+json',
            })
          : new FakeFile(Buffer.from('%PDF-1.7'), { 'content-type': 'application/pdf' });
      },
    }),
    defineFakeRoute<LookUpAddressData, AddressLookup>({
      method: 'GET',
      url: '/addresses',
      handle: ({ query: { query = '' } }) => ({
        match: data.addresses.find(({ address }) => address === query) ?? null,
        suggestions: data.addresses.filter(({ address }) => address.startsWith(query)),
      }),
    }),
  ];
}
