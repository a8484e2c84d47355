import { z } from 'zod';

import type { StorageAdapter } from '@/adapters/storage/types';

import { createVersionedStorage } from '../storage/versioned-storage';

const STORAGE_KEY = 'openedLinks';
const MAX_LINK_COUNT = 20;

const openedLinkSchema = z.object({
  token: z.string(),
  departmentName: z.string(),
  type: z.string(),
  address: z.string(),
  startedAt: z.string(),
});

export type OpenedLink = z.infer<typeof openedLinkSchema>;

/** Most recently opened first. Links belong to the device, because viewing needs no session. */
export function listOpenedLinks(storage: StorageAdapter): OpenedLink[] {
  return createVersionedStorage(storage).read(STORAGE_KEY, z.array(openedLinkSchema)) ?? [];
}

function listOtherLinks(storage: StorageAdapter, token: string): OpenedLink[] {
  return listOpenedLinks(storage).filter((link) => link.token !== token);
}

export function saveOpenedLink(storage: StorageAdapter, link: OpenedLink): void {
  const links = [link, ...listOtherLinks(storage, link.token)].slice(0, MAX_LINK_COUNT);
  createVersionedStorage(storage).tryWrite(STORAGE_KEY, links);
}

export function removeOpenedLink(storage: StorageAdapter, token: string): void {
  createVersionedStorage(storage).tryWrite(STORAGE_KEY, listOtherLinks(storage, token));
}
