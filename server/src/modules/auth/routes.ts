import { runTransaction } from '../../db/database.js';
import { defineRoute } from '../../http/route.js';
import { authErrors } from './errors.js';
import {
  acceptInvitationRequestSchema,
  newSessionSchema,
  sessionProfileSchema,
  signInRequestSchema,
} from './schemas.js';
import { redeemInvitation, startSession, toSessionProfile, verifyCredentials } from './service.js';
import { revokeSessions } from './sessions.js';
import { limitByAddress, runThrottled } from './throttle.js';

const MAX_FAILURES_PER_EMAIL = 10;
const MAX_FAILURES_PER_ADDRESS = 100;
const MAX_INVITATION_FAILURES = 20;

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/session',
    operationId: 'signIn',
    summary: 'Sign in. The app goes no further when department.subscriptionActive is false.',
    access: 'public',
    body: signInRequestSchema,
    response: newSessionSchema,
    async handle({ dependencies, body, request }) {
      // Both limits include the address, so nobody elsewhere can lock a commander out.
      const limits = [
        limitByAddress(request, `signIn ${body.email}`, MAX_FAILURES_PER_EMAIL),
        limitByAddress(request, 'signIn', MAX_FAILURES_PER_ADDRESS),
      ];
      const account = await runThrottled(dependencies, limits, () =>
        verifyCredentials(dependencies.database, body),
      );
      if (!account) throw authErrors.invalidCredentials();
      return startSession(dependencies, account, body);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/auth/session',
    operationId: 'getSession',
    summary: 'Read the signed-in member and department',
    access: 'member',
    response: sessionProfileSchema,
    handle: ({ dependencies, session }) => toSessionProfile(session, dependencies.config),
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: "Revoke the request's token",
    access: 'member',
    async handle({ dependencies: { database, clock }, session }) {
      await runTransaction(database, (transaction) =>
        revokeSessions(transaction, session.member, clock.now(), { onlySessionId: session.id }),
      );
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/invitations/accept',
    operationId: 'acceptInvitation',
    summary: 'Set a password with a one-time code, and sign in',
    access: 'public',
    body: acceptInvitationRequestSchema,
    response: newSessionSchema,
    async handle({ dependencies, body, request }) {
      const limits = [limitByAddress(request, 'invitation', MAX_INVITATION_FAILURES)];
      const account = await runThrottled(dependencies, limits, () =>
        redeemInvitation(dependencies, body),
      );
      if (!account) throw authErrors.invalidInvitation();
      return startSession(dependencies, account, body);
    },
  }),
];
