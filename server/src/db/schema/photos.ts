import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { files } from './files.js';
import { incidents } from './incidents.js';

/** The image of a `photo` log record, which a device uploads after the record's entry. */
export const photoImages = pgTable(
  'photo_images',
  {
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
    photoId: uuid().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  (table) => [primaryKey({ columns: [table.incidentId, table.photoId] })],
);
