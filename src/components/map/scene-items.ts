import { useMemo } from 'react';

import type { Hydrant, Preplan } from '@/api/generated/types.gen';
import { listRecords } from '@/domain/log/records';
import type { IncidentRecord } from '@/domain/log/types';
import type { Marker } from '@/domain/map/marker-commands';
import type { UnitSummary } from '@/domain/units/types';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { usePreplans } from '@/hooks/use-map-data';
import { getDistanceMeters } from '@/lib/geo/distance';
import { getPosition, type Position } from '@/lib/geo/position';

const PLAN_PIN_RADIUS_METERS = 1_000;
/** A plan for the incident's own building would hide under the incident's pin. */
const MIN_PLAN_PIN_METERS = 15;
const MAX_PLAN_PIN_COUNT = 15;

/** Anything that has a pin on the scene map. */
export type SceneItem = { id: string; position: Position } & (
  | { type: 'hydrant'; hydrant: Hydrant }
  | { type: 'plan'; plan: Preplan }
  | { type: 'incident'; incident: IncidentRecord<'incident'> }
  | { type: 'unit'; unit: UnitSummary }
  | { type: 'marker'; marker: Marker }
);

function toHydrantItem(hydrant: Hydrant): SceneItem {
  return { type: 'hydrant', id: hydrant.id, position: hydrant, hydrant };
}

function listPlanItems(preplans: readonly Preplan[], scene: Position): SceneItem[] {
  return preplans
    .flatMap((plan) => {
      const position = plan.kind === 'plan' && getPosition(plan);
      return position ? [{ plan, position, meters: getDistanceMeters(scene, position) }] : [];
    })
    .filter(({ meters }) => meters > MIN_PLAN_PIN_METERS && meters < PLAN_PIN_RADIUS_METERS)
    .sort((a, b) => a.meters - b.meters)
    .slice(0, MAX_PLAN_PIN_COUNT)
    .map(({ plan, position }) => ({ type: 'plan', id: plan.id, position, plan }));
}

/** Lists the items in drawing order, bottom first. */
export function useSceneItems(scene: Position | null, hydrants: readonly Hydrant[]): SceneItem[] {
  const preplans = usePreplans();
  const incident = useIncidentState((state) => state.incident);
  const units = useIncidentState(listActiveUnits);
  const markers = useIncidentState((state) => listRecords(state, 'marker'));

  return useMemo<SceneItem[]>(
    () => [
      ...hydrants.map(toHydrantItem),
      ...(scene ? listPlanItems(preplans, scene) : []),
      ...(scene ? [{ type: 'incident' as const, id: incident.id, position: scene, incident }] : []),
      ...units.flatMap((unit) => {
        const position = getPosition(unit);
        return position ? [{ type: 'unit' as const, id: unit.id, position, unit }] : [];
      }),
      ...markers.map((marker) => ({
        type: 'marker' as const,
        id: marker.id,
        position: marker,
        marker,
      })),
    ],
    [hydrants, preplans, scene, incident, units, markers],
  );
}
