import { v4 } from 'uuid';

import type { Hydrant, Preplan } from '@/api/generated/types.gen';
import type { Position } from '@/lib/geo/position';

import { createFakeServer, type FakeServer } from '../../fake-server';
import { createMapRoutes, type FakeMapData } from '../../fake-server/routes/map';
import { STARTED_AT } from './incident';

export const SCENE: Position = { lat: 40, lon: -100 };

/** On a sphere of radius 6,371,000 m. */
const FEET_PER_DEGREE_OF_LATITUDE = 364_813;

export function getPositionNorth(feet: number): Position {
  return { lat: SCENE.lat + feet / FEET_PER_DEGREE_OF_LATITUDE, lon: SCENE.lon };
}

/** Builds H-41, which flows 1,200 GPM and stands 300 ft north of `SCENE`. */
export function buildHydrant(overrides: Partial<Hydrant> = {}): Hydrant {
  return {
    id: v4(),
    label: 'H-41',
    address: '',
    comment: '',
    gpm: 1200,
    flowColor: 'green',
    isInService: true,
    ...getPositionNorth(300),
    ...overrides,
  };
}

/** Builds a two-page building plan at `SCENE`. */
export function buildPreplan(overrides: Partial<Preplan> = {}): Preplan {
  const id = overrides.id ?? v4();
  return {
    id,
    kind: 'plan',
    name: 'Alder Apartments',
    address: '418 Alder Street',
    hazardNote: 'Lightweight truss floor',
    overlayType: null,
    ...SCENE,
    fileId: v4(),
    fileUrl: `/preplans/${id}/file`,
    byteCount: 1024,
    itemCount: 2,
    uploadedAt: STARTED_AT,
    ...overrides,
  };
}

export function buildMapServer(data: Partial<FakeMapData> = {}): FakeServer {
  const server = createFakeServer();
  server.addRoutes(...createMapRoutes(data));
  return server;
}
