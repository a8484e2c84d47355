import { v4 } from 'uuid';

import { updateRecord } from '@/domain/log/changes';
import type { IncidentState, RecordFields } from '@/domain/log/types';

import { ADMIN, OFFICER } from './department';
import { applyDraft, getTimestamp } from './incident';
import { buildIncidentWithTasks, withUnit } from './units';

const TRANSFER_ID = v4();

export function withTransfer(
  state: IncidentState,
  fields: RecordFields<'transfer'>,
): IncidentState {
  return applyDraft(state, {
    kind: 'transferRequested',
    text: 'Transfer',
    changes: [updateRecord('transfer', TRANSFER_ID, fields)],
  });
}

export const PENDING_OFFER: RecordFields<'transfer'> = {
  fromMemberId: ADMIN.id,
  fromName: 'BC Morgan',
  toMemberId: OFFICER.id,
  toName: 'Capt Shaw',
  requestedAt: getTimestamp(1),
  expiresAt: getTimestamp(3),
  status: 'pending',
};

/** An incident whose IC, the admin, has offered command to the officer. */
export const OFFERED = withTransfer(
  withUnit(buildIncidentWithTasks(), 'Engine 1', { task: 'Fire attack', division: 'Floor 1' }),
  PENDING_OFFER,
);
