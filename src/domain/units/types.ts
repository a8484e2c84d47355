import type { IncidentRecord } from '@/domain/log/types';

export type UnitOnScene = IncidentRecord<'unitOnScene'>;
export type Person = IncidentRecord<'crewMembership'>;
export type Task = IncidentRecord<'task'>;
export type Division = IncidentRecord<'division'>;
export type UnitStatus = UnitOnScene['status'];

/** A unit with its references resolved. It keeps its identity until one of its values changes. */
export interface UnitSummary extends Pick<
  UnitOnScene,
  'id' | 'unitId' | 'callSign' | 'type' | 'isExternal' | 'agency' | 'workCycleCount' | 'lat' | 'lon'
> {
  /** `assigned` exactly when `task` is not null. */
  status: UnitStatus;
  crew: readonly Person[];
  headCount: number;
  task: Task | null;
  division: Division | null;
  isInHazardZone: boolean;
  /** Null while the unit is en route or released. */
  timerStartedAt: string | null;
  emergency: 'mayday' | 'missing' | null;
}

export interface UnitGroup {
  /** Null for the units that are in no division. */
  division: Division | null;
  units: readonly UnitSummary[];
  onSceneCount: number;
  enrouteCount: number;
}
