import type { ExportIncidentData } from '@/api/generated/types.gen';

import { defineFakeRoute, FakeFile, type FakeRoute } from '../route';

/** Whatever the format, the file holds the text of each entry on its own line. */
export function createExportRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<ExportIncidentData, FakeFile>({
      method: 'GET',
      url: '/export/{incidentId}',
      handle({ database, path, query }) {
        const lines = database.getIncident(path.incidentId).entries.map(({ text }) => text);
        return new FakeFile(new TextEncoder().encode(lines.join('\n')), {
          'content-type': 'text/plain; charset=utf-8',
          'content-disposition': `attachment; filename=incident.${query.format}`,
        });
      },
    }),
  ];
}
