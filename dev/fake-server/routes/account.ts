import type {
  AuditPage,
  DeviceList,
  Invitation,
  InviteMemberData,
  ListAuditEventsData,
  ListDevicesData,
} from '@/api/generated/types.gen';

import { defineFakeRoute, type FakeRoute } from '../route';
import { FAKE_INVITATION_CODE } from './auth';

export function createAccountRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<InviteMemberData, Invitation>({
      method: 'POST',
      url: '/members/{id}/invitation',
      handle: () => ({ code: FAKE_INVITATION_CODE, expiresAt: new Date().toISOString() }),
    }),
    defineFakeRoute<ListDevicesData, DeviceList>({
      method: 'GET',
      url: '/account/devices',
      handle({ database, memberId, token }) {
        const now = new Date().toISOString();
        const devices = [...database.sessions]
          .filter(([, sessionMemberId]) => sessionMemberId === memberId)
          .map(([id]) => ({
            id,
            name: null,
            signedInAt: now,
            lastUsedAt: now,
            isCurrent: id === token,
          }));
        return { devices };
      },
    }),
    defineFakeRoute<ListAuditEventsData, AuditPage>({
      method: 'GET',
      url: '/audit-events',
      handle: () => ({ events: [], nextCursor: null }),
    }),
  ];
}
