import { and, eq, type SQL } from 'drizzle-orm';

import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { files } from '../../db/schema/files.js';

export interface StoredFile {
  content: Buffer;
  contentType: string;
}

function matchFile(departmentId: string, fileId: string): SQL | undefined {
  return and(eq(files.departmentId, departmentId), eq(files.id, fileId));
}

/** Returns the new file's id. */
export async function storeFile(
  executor: QueryExecutor,
  departmentId: string,
  { content, contentType }: StoredFile,
): Promise<string> {
  const rows = await executor
    .insert(files)
    .values({ departmentId, content, contentType })
    .returning({ id: files.id });
  return getOnlyRow(rows).id;
}

export async function findFile(
  executor: QueryExecutor,
  departmentId: string,
  fileId: string,
): Promise<StoredFile | null> {
  const [file] = await executor
    .select({ content: files.content, contentType: files.contentType })
    .from(files)
    .where(matchFile(departmentId, fileId));
  return file ?? null;
}

export async function deleteFile(
  executor: QueryExecutor,
  departmentId: string,
  fileId: string,
): Promise<void> {
  await executor.delete(files).where(matchFile(departmentId, fileId));
}
