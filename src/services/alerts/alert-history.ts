import { z } from 'zod';

import type { VersionedStorage } from '../storage/versioned-storage';

const SILENCED_IDS_KEY = 'silencedAlertIds';
const ANNOUNCED_IDS_KEY = 'announcedAlertIds';
const MAX_ANNOUNCED_ID_COUNT = 50;

const idListSchema = z.array(z.string());

/** What the user has already heard, stored so that a restart does not sound it again. */
export interface AlertHistory {
  listSilencedIds(): readonly string[];
  setSilencedIds(alertIds: readonly string[]): void;
  /** True when an earlier run of the app announced the alert. */
  wasAnnouncedEarlier(alertId: string): boolean;
  addAnnouncedId(alertId: string): void;
}

export function createAlertHistory(storage: VersionedStorage): AlertHistory {
  let silencedIds: readonly string[] = storage.read(SILENCED_IDS_KEY, idListSchema) ?? [];
  const earlierAnnouncedIds = storage.read(ANNOUNCED_IDS_KEY, idListSchema) ?? [];
  let announcedIds = earlierAnnouncedIds;

  return {
    listSilencedIds: () => silencedIds,
    setSilencedIds(alertIds) {
      if (alertIds.join() === silencedIds.join()) return;
      silencedIds = alertIds;
      storage.tryWrite(SILENCED_IDS_KEY, silencedIds);
    },
    wasAnnouncedEarlier: (alertId) => earlierAnnouncedIds.includes(alertId),
    addAnnouncedId(alertId) {
      announcedIds = [...new Set([alertId, ...announcedIds])].slice(0, MAX_ANNOUNCED_ID_COUNT);
      storage.tryWrite(ANNOUNCED_IDS_KEY, announcedIds);
    },
  };
}
