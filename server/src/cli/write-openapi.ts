import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../http/openapi.js';
import { routes } from '../modules/index.js';

const json = JSON.stringify(buildOpenApiDocument(routes), null, 2);
await writeFile(new URL('../../openapi.json', import.meta.url), `${json}\n`);
