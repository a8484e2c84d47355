import type { Settings } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { getCrewOnDuty } from '@/domain/shifts/crew-on-duty';
import { getMembershipId, isPresent } from '@/domain/staffing/person-changes';

import type { UnitInput } from './add-units';
import { findActiveUnit, listActiveUnits, listReleasedUnits } from './unit-summary';

const callSignCollator = new Intl.Collator('en-US', { numeric: true });

/**
 * Lists the department's units that are not on the incident, each with the crew it would bring,
 * then the released mutual-aid units, whose crews return with them.
 */
export function listAddableUnits(
  state: IncidentState,
  settings: Settings,
  now: number,
): UnitInput[] {
  const activeUnitIds = new Set(listActiveUnits(state).map((unit) => unit.unitId));
  const departmentUnits = settings.units
    .filter((unit) => !unit.isRetired && !activeUnitIds.has(unit.id))
    .sort((first, second) => callSignCollator.compare(first.callSign, second.callSign))
    .map((unit) => ({
      unitId: unit.id,
      callSign: unit.callSign,
      type: unit.type,
      crew: getCrewOnDuty(settings, unit, now).filter(
        (member) => !isPresent(state, getMembershipId(state, member.id)),
      ),
    }));
  const mutualAidUnits = listReleasedUnits(state)
    .filter((unit) => unit.isExternal)
    .map(({ callSign, agency }) => ({
      unitId: null,
      callSign,
      agency: agency ?? undefined,
      crew: [],
    }));

  return [...departmentUnits, ...mutualAidUnits].filter(
    ({ callSign }) => !findActiveUnit(state, callSign),
  );
}
