import { uploadPreplan } from '@/api/generated/sdk.gen';
import type { UploadPreplanData } from '@/api/generated/types.gen';
import { type MarkerKind, placeMarker } from '@/domain/map/marker-commands';
import { positionUnit } from '@/domain/map/position-commands';
import { findActiveUnit } from '@/domain/units/unit-summary';

import { buildBuildingPlan } from './district/building-plan';
import { buildHydrantCsv } from './district/hydrants';
import { DEMO_LOCATIONS, getAlderScenePosition } from './district/locations';
import { buildOverlays } from './district/overlays';
import type { IncidentWriter } from './incident-writer';
import type { SeedContext } from './types';

/** Positions are meters up Alder Street and north of it, from 4th Avenue. */
const UNIT_POSITIONS: [callSign: string, along: number, across: number][] = [
  ['Engine 1', 124, 3],
  ['Ladder 1', 88, 4],
  ['Engine 3', 0, 14],
  ['Medic 1', 154, -48],
];

const MARKERS: [kind: MarkerKind, note: string, along: number, across: number][] = [
  ['command', 'Battalion 1', 154, 22],
  ['roadblock', 'Police', -28, 0],
  ['roadblock', 'Police', 204, 0],
  ['hazard', 'Service drop down in the back yard', 104, -60],
];

/** Uploads the fictional district through the routes that an admin uses. */
export async function seedDistrict({
  admin: { client },
}: Pick<SeedContext, 'admin'>): Promise<void> {
  async function uploadMapFile(body: UploadPreplanData['body']): Promise<void> {
    await uploadPreplan({ client, body });
  }

  await uploadMapFile({
    kind: 'hydrants',
    file: new File([buildHydrantCsv()], 'alder-creek-hydrants.csv'),
  });
  for (const [name, collection] of Object.entries(buildOverlays())) {
    await uploadMapFile({
      kind: 'overlay',
      name,
      file: new File([JSON.stringify(collection)], `${name}.geojson`),
    });
  }

  const address = '418 Alder Street';
  await uploadMapFile({
    kind: 'plan',
    name: address,
    address,
    lat: String(DEMO_LOCATIONS[address].lat),
    lon: String(DEMO_LOCATIONS[address].lon),
    hazardNote: 'Lightweight truss floor. Gas shut-off on side B',
    file: new File([Uint8Array.from(await buildBuildingPlan())], '418-alder-street.pdf'),
  });
}

/** Adds the apparatus and markers around 418 Alder Street. */
export function addMapRecords(incident: IncidentWriter): void {
  MARKERS.forEach(([kind, note, along, across], index) => {
    incident.run(
      placeMarker,
      { kind, note, position: getAlderScenePosition(along, across) },
      3.2 + index * 1.7,
    );
  });
  UNIT_POSITIONS.forEach(([callSign, along, across], index) => {
    const unit = findActiveUnit(incident.getState(), callSign);
    if (!unit) throw new Error(`no unit on scene has callSign ${callSign}`);
    incident.run(
      positionUnit,
      { unitOnSceneId: unit.id, position: getAlderScenePosition(along, across) },
      20.1 + index * 0.1,
    );
  });
}
