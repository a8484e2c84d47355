import { defineRoute, type Route } from '../../http/route.js';
import { getIncidentRow } from '../incidents/access.js';
import { assertCanCommand } from '../incidents/permissions.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { listCandidates } from './candidates.js';
import {
  transferAnswerSchema,
  transferCandidatesSchema,
  transferRequestSchema,
  transferSchema,
} from './schemas.js';
import { answerTransfer, requestTransfer } from './service.js';

const OUTCOMES_BY_ACTION = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
} as const;

function defineAnswerRoute(action: keyof typeof OUTCOMES_BY_ACTION, summary: string): Route {
  return defineRoute({
    method: 'post',
    path: `/incidents/:incidentId/transfer/${action}`,
    operationId: `${action}Transfer`,
    summary,
    access: 'member',
    params: incidentParamsSchema,
    body: transferAnswerSchema,
    response: transferSchema,
    handle: ({ dependencies, session, params, body }) =>
      answerTransfer(dependencies, session, { ...params, ...body }, OUTCOMES_BY_ACTION[action]),
  });
}

export const transferRoutes = [
  defineRoute({
    method: 'get',
    path: '/incidents/:incidentId/transfer/candidates',
    operationId: 'listTransferCandidates',
    summary: 'List the signed-in members who could take command',
    access: 'member',
    params: incidentParamsSchema,
    response: transferCandidatesSchema,
    async handle({ dependencies: { database, clock }, session, params }) {
      const { member } = session;
      const incident = await getIncidentRow(database, session, params.incidentId);
      assertCanCommand(incident, member, 'transfer command');
      return { candidates: await listCandidates(database, incident, member.id, clock.now()) };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/incidents/:incidentId/transfer',
    operationId: 'requestTransfer',
    summary: 'Offer command to a signed-in member, who has 2 minutes to answer',
    access: 'member',
    params: incidentParamsSchema,
    body: transferRequestSchema,
    response: transferSchema,
    handle: ({ dependencies, session, params, body }) =>
      requestTransfer(dependencies, session, params.incidentId, body),
  }),

  defineAnswerRoute('accept', 'Become the IC. Only the receiver may.'),
  defineAnswerRoute('decline', 'Decline command. Only the receiver may.'),
  defineAnswerRoute('cancel', 'Withdraw the offer. The IC, an officer or an admin may.'),
];
