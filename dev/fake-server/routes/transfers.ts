import { randomUUID } from 'node:crypto';

import type {
  AcceptTransferData,
  Change,
  CommandTransfer,
  ListTransferCandidatesData,
  ListTransferCandidatesResponse,
  RequestTransferData,
} from '@/api/generated/types.gen';
import { zCommandTransfer } from '@/api/generated/zod.gen';
import { updateRecord } from '@/domain/log/changes';
import { listRecords } from '@/domain/log/records';

import { buildEntry } from '../../testing/builders/incident';
import { defineFakeRoute, FakeApiError, type FakeRoute, type FakeRouteContext } from '../route';

const TIMEOUT_MS = 120_000;
const ANSWERS = [
  { action: 'accept', status: 'accepted', kind: 'transferAccepted' },
  { action: 'decline', status: 'declined', kind: 'transferDeclined' },
  { action: 'cancel', status: 'cancelled', kind: 'transferCancelled' },
] as const;

type AnswerData = Omit<AcceptTransferData, 'url'> & { url: string };

function logTransfer(
  {
    database,
    memberId,
    path,
  }: FakeRouteContext<AnswerData> | FakeRouteContext<RequestTransferData>,
  kind: string,
  changes: Change[],
): CommandTransfer {
  const at = new Date().toISOString();
  database.appendEntry(buildEntry({ ...path, memberId, at, kind, text: kind, changes }));
  return zCommandTransfer.parse(
    listRecords(database.getIncident(path.incidentId), 'transfer').at(-1),
  );
}

export function createTransferRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<ListTransferCandidatesData, ListTransferCandidatesResponse>({
      method: 'GET',
      url: '/incidents/{incidentId}/transfer/candidates',
      handle: ({ database, memberId }) => ({
        candidates: database.settings.members
          .filter(({ id }) => id !== memberId)
          .map(({ id, name, rank }) => ({
            id,
            name,
            rank,
            lastActiveAt: new Date().toISOString(),
          })),
      }),
    }),
    defineFakeRoute<RequestTransferData, CommandTransfer>({
      method: 'POST',
      url: '/incidents/{incidentId}/transfer',
      handle(context) {
        const { incident } = context.database.getIncident(context.path.incidentId);
        const change = updateRecord('transfer', randomUUID(), {
          ...context.body,
          fromMemberId: incident.icMemberId,
          fromName: incident.icName ?? '',
          requestedAt: new Date().toISOString(),
          expiresAt: new Date(Date.now() + TIMEOUT_MS).toISOString(),
          status: 'pending',
        });
        return logTransfer(context, 'transferRequested', [change]);
      },
    }),
    ...ANSWERS.map(({ action, status, kind }) =>
      defineFakeRoute<AnswerData, CommandTransfer>({
        method: 'POST',
        url: `/incidents/{incidentId}/transfer/${action}`,
        handle(context) {
          const { incidentId } = context.path;
          const transfer = listRecords(context.database.getIncident(incidentId), 'transfer').at(-1);
          if (!transfer) throw new FakeApiError(409, 'transferNotPending');
          const commander = { icMemberId: transfer.toMemberId, icName: transfer.toName };
          return logTransfer(context, kind, [
            updateRecord('transfer', transfer.id, { status }),
            ...(status === 'accepted' ? [updateRecord('incident', incidentId, commander)] : []),
          ]);
        },
      }),
    ),
  ];
}
