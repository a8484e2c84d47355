import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../http/openapi.js';
import { routes } from '../modules/index.js';
import { logEntrySchema } from '../modules/log/schemas.js';

const json = JSON.stringify(buildOpenApiDocument(routes, [logEntrySchema]), null, 2);
await writeFile(new URL('../../openapi.json', import.meta.url), `${json}\n`);
