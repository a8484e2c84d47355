import type { Change, Scenario, ScenarioEvent } from '@/api/generated/types.gen';
import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { Command, CommandContext, EntryDraft, IncidentState } from '@/domain/log/types';
import { buildCheckIn, getMembershipId } from '@/domain/staffing/person-changes';
import { addUnits, type UnitInput } from '@/domain/units/add-units';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { findActiveUnit, listUnitsOnScene } from '@/domain/units/unit-summary';
import { formatMemberName } from '@/lib/member-name';

import { listDeliveredEvents } from './script';

type EventOfType<Type> = Extract<ScenarioEvent, { type: Type }>;

interface Transmission {
  speaker: string;
  message: string;
  kind?: EntryDraft['kind'];
  changes?: Change[];
}

/**
 * Delivers the event at `eventIndex` if it is the next one, so that a skip which coincides with
 * the event's own time delivers it once.
 */
export const deliverEvent: Command<{ scenario: Scenario; eventIndex: number }> = (
  state,
  { scenario, eventIndex },
  context,
) => {
  const event = scenario.script[eventIndex]?.event;
  const isNext = eventIndex === listDeliveredEvents(state).length;
  if (!event || !isNext || !state.incident.isSimulation) return null;

  const {
    speaker,
    message,
    kind = 'radio',
    changes = [],
  } = buildTransmission(state, event, context);
  const id = deriveId(state.incidentId, 'scenarioEvent', eventIndex);
  const delivery = createRecord(state, 'scenarioEvent', id, {
    eventIndex,
    deliveredAt: context.at,
    speaker,
    message,
    isUrgent: event.type === 'radio' && event.isUrgent === true,
    guidedControl: event.type === 'guide' ? (event.control ?? null) : null,
  });
  return { kind, text: `${speaker}: ${message}`, changes: [...changes, delivery] };
};

function buildTransmission(
  state: IncidentState,
  event: ScenarioEvent,
  context: CommandContext,
): Transmission {
  const { message } = event;
  switch (event.type) {
    case 'dispatch': {
      const units = event.units.map((unit) => buildUnitInput(state, unit));
      const draft = addUnits(state, { units, status: 'enroute' }, context);
      return { speaker: 'Dispatch', message, kind: draft?.kind, changes: draft?.changes };
    }
    case 'arrival': {
      // The trainee may already have put the unit on scene, assigned it or released it.
      const unit = findActiveUnit(state, event.callSign);
      const draft =
        unit?.status === 'enroute'
          ? setUnitStatus(state, { unitOnSceneId: unit.id, status: 'onScene' }, context)
          : null;
      return { speaker: event.callSign, message, kind: draft?.kind, changes: draft?.changes };
    }
    case 'responder': {
      const personId = getMembershipId(state, event.person.name);
      const changes = [buildCheckIn(state, personId, event.person, null)];
      return { speaker: formatMemberName(event.person), message, kind: 'personCheckedIn', changes };
    }
    case 'radio':
      return buildRadioReport(state, event);
    case 'guide':
      return { speaker: 'Guide', message };
  }
}

function buildUnitInput(
  state: IncidentState,
  { callSign, type, headCount, officer, agency }: EventOfType<'dispatch'>['units'][number],
): UnitInput {
  return {
    // A scenario's own units stand in for the department's; only mutual aid has no unit id.
    unitId: agency ? null : deriveId(state.incidentId, 'scenarioUnit', callSign),
    callSign,
    type,
    agency,
    crew: Array.from({ length: headCount }, (_, index) =>
      index === 0 && officer ? officer : { name: null },
    ),
  };
}

/** A progress report comes from whichever unit the trainee gave the task to. */
function buildRadioReport(state: IncidentState, event: EventOfType<'radio'>): Transmission {
  const { speaker, message, taskName, unassignedMessage = message } = event;
  const holder = listUnitsOnScene(state).find((unit) => unit.task && unit.task.name === taskName);
  return holder ? { speaker: holder.callSign, message } : { speaker, message: unassignedMessage };
}
