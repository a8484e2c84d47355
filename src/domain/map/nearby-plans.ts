import type { Preplan } from '@/api/generated/types.gen';
import { getDistanceMeters } from '@/lib/geo/distance';
import { getPosition, type Position } from '@/lib/geo/position';

/** Wide enough for a pin dropped from the street, and for an exposure next door. */
const NEARBY_PLAN_METERS = 100;
/** Within this distance a plan describes the incident's own building. */
const SAME_BUILDING_METERS = 15;

export interface NearbyPlan {
  plan: Preplan;
  /** Null when the plan is for the incident's own building. */
  meters: number | null;
}

interface IncidentLocation {
  address: string;
  position: Position | null;
}

/** Lists building plans at or near an incident, nearest first. */
export function listNearbyPlans(
  preplans: readonly Preplan[],
  incident: IncidentLocation,
): NearbyPlan[] {
  const address = incident.address.trim().toLowerCase();
  return preplans
    .filter((preplan) => preplan.kind === 'plan')
    .map((plan) => {
      const position = getPosition(plan);
      const meters =
        position && incident.position ? getDistanceMeters(position, incident.position) : Infinity;
      const hasSameAddress = address !== '' && plan.address.toLowerCase() === address;
      return { plan, meters: hasSameAddress || meters <= SAME_BUILDING_METERS ? null : meters };
    })
    .filter(({ meters }) => (meters ?? 0) <= NEARBY_PLAN_METERS)
    .sort((a, b) => (a.meters ?? 0) - (b.meters ?? 0));
}
