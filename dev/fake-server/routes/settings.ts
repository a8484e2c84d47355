import type { GetSettingsData, Settings, ShiftBatch } from '@/api/generated/types.gen';
import { applySettingsEdit, type SettingsEdit } from '@/domain/settings/settings-edit';

import { defineFakeRoute, type FakeRoute, type FakeRouteContext, type Method } from '../route';

const COLLECTION_PATHS = {
  members: '/members',
  units: '/units',
  templates: '/templates',
  platoons: '/platoons',
  shifts: '/shifts',
  inventoryItems: '/inventory-items',
} satisfies Partial<Record<keyof Settings, string>>;

interface EditData {
  url: string;
  path: { id: string };
  body: ShiftBatch | object;
}

/** Turns a request back into the edit that the app built it from, and applies that edit. */
function defineEditRoute(
  method: Method,
  url: string,
  toEdit: (context: FakeRouteContext<EditData>) => object,
): FakeRoute {
  return defineFakeRoute<EditData, void>({
    method,
    url,
    handle(context) {
      const { database } = context;
      // The fake trusts that the body matches the collection in its URL.
      const edit = { summary: '', ...toEdit(context) } as SettingsEdit;
      database.settings = applySettingsEdit(database.settings, edit);
      database.notifyResourceChanged('settings');
    },
  });
}

export function createSettingsRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<GetSettingsData, Settings>({
      method: 'GET',
      url: '/settings',
      hasEtag: true,
      handle: ({ database }) => database.settings,
    }),
    defineEditRoute('PATCH', '/department', ({ body }) => ({
      action: 'updateDepartment',
      fields: body,
    })),
    defineEditRoute('POST', '/shifts/batch', ({ body }) => ({
      action: 'replaceShifts',
      batch: body,
    })),
    ...Object.entries(COLLECTION_PATHS).flatMap(([collection, url]) => [
      defineEditRoute('POST', url, ({ body }) => ({ action: 'create', collection, record: body })),
      defineEditRoute('PATCH', `${url}/{id}`, ({ path: { id }, body }) => ({
        action: 'update',
        collection,
        id,
        // knownElementIds describes a template patch, and is no field of the template.
        fields: Object.fromEntries(
          Object.entries(body).filter(([key]) => key !== 'knownElementIds'),
        ),
      })),
      defineEditRoute('DELETE', `${url}/{id}`, ({ path: { id } }) => ({
        action: 'delete',
        collection,
        id,
      })),
    ]),
  ];
}
