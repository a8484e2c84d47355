import { randomUUID } from 'node:crypto';

import type {
  AcceptInvitationData,
  GetSessionData,
  Member,
  NewSession,
  SessionProfile,
  SignInData,
  SignOutData,
} from '@/api/generated/types.gen';

import type { FakeDatabase } from '../database';
import { defineFakeRoute, FakeApiError, type FakeRoute } from '../route';

/** Every member's password. */
export const FAKE_PASSWORD = 'correct horse';
/** Signs in the first member. */
export const FAKE_INVITATION_CODE = 'ABCD-EFGH-JKMN';

function getProfile(database: FakeDatabase, member: Member): SessionProfile {
  const { settings, mapboxAccessToken } = database;
  return { member, department: settings.department, mapboxAccessToken };
}

export function openSession(database: FakeDatabase, member: Member): NewSession {
  const token = randomUUID();
  database.sessions.set(token, member.id);
  return { token, ...getProfile(database, member) };
}

export function createAuthRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<SignInData, NewSession>({
      method: 'POST',
      url: '/auth/session',
      isPublic: true,
      handle({ database, body }) {
        const member = database.settings.members.find(({ email }) => email === body.email);
        if (member && body.password === FAKE_PASSWORD) return openSession(database, member);
        throw new FakeApiError(401, 'invalidCredentials');
      },
    }),
    defineFakeRoute<AcceptInvitationData, NewSession>({
      method: 'POST',
      url: '/auth/invitations/accept',
      isPublic: true,
      handle({ database, body }) {
        const [member] = database.settings.members;
        if (member && body.code === FAKE_INVITATION_CODE) return openSession(database, member);
        throw new FakeApiError(400, 'invalidInvitation');
      },
    }),
    defineFakeRoute<GetSessionData, SessionProfile>({
      method: 'GET',
      url: '/auth/session',
      handle: ({ database, memberId }) => getProfile(database, database.getMember(memberId)),
    }),
    defineFakeRoute<SignOutData, void>({
      method: 'DELETE',
      url: '/auth/session',
      handle: ({ database, token }) => void database.sessions.delete(token),
    }),
  ];
}
