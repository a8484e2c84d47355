import type { Settings } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { sortByName } from '@/domain/settings/search-records';
import { createCrewLookup } from '@/domain/shifts/crew-on-duty';
import { listPeople } from '@/domain/staffing/people';

import type { UnitInput } from './add-units';
import { normalizeCallSign } from './call-sign';
import { listActiveUnits, listReleasedUnits } from './unit-summary';

/**
 * Lists the department's units that are not on the incident, each with the crew it would bring,
 * then the released mutual-aid units, whose crews return with them.
 */
export function listAddableUnits(
  state: IncidentState,
  settings: Settings,
  now: number,
): UnitInput[] {
  const activeCallSigns = new Set(
    listActiveUnits(state).map((unit) => normalizeCallSign(unit.callSign)),
  );
  const activeUnitIds = new Set(listActiveUnits(state).map((unit) => unit.unitId));
  const presentMemberIds = new Set(listPeople(state).map((person) => person.memberId));
  const getCrew = createCrewLookup(settings, now);
  const departmentUnits = sortByName(settings.units, (unit) => unit.callSign)
    .filter((unit) => !unit.isRetired && !activeUnitIds.has(unit.id))

    .map((unit) => ({
      unitId: unit.id,
      callSign: unit.callSign,
      type: unit.type,
      crew: getCrew(unit).filter((member) => !presentMemberIds.has(member.id)),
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
    ({ callSign }) => !activeCallSigns.has(normalizeCallSign(callSign)),
  );
}
