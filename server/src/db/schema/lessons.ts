import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bytea, timestamptz } from '../columns.js';
import { members } from './members.js';

/** The provider's lessons, which every department sees. */
export const lessons = pgTable('lessons', {
  id: uuid().primaryKey().defaultRandom(),
  videoId: text().notNull().unique(),
  title: text().notNull(),
  summary: text().notNull(),
  /** The order of a built-in lesson. Null for one that the provider added. */
  builtInPosition: integer(),
  durationSec: integer().notNull(),
  video: bytea().notNull(),
  videoChecksum: text().notNull(),
  thumbnail: bytea(),
  /** WebVTT. */
  captions: text(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export const lessonViews = pgTable(
  'lesson_views',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id, { onDelete: 'cascade' }),
    watchedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.lessonId] })],
);
