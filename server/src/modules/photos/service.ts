import { and, eq } from 'drizzle-orm';

import { type Database, type QueryExecutor, runTransaction } from '../../db/database.js';
import { files } from '../../db/schema/files.js';
import { photoImages } from '../../db/schema/photos.js';
import { httpErrors } from '../../http/errors.js';
import { hasRole } from '../auth/roles.js';
import { listDeviceMembers, type Session } from '../auth/sessions.js';
import { deleteFile, findFile, type StoredFile, storeFile } from '../files/service.js';
import { canUploadToIncident, getIncidentRow } from '../incidents/access.js';
import { assertIncidentNotDeleted } from '../incidents/permissions.js';
import { findIncidentRow } from '../incidents/queries.js';
import { findCreatingEntry, type IncidentReference, listRecordEntries } from '../log/queries.js';
import { buildIncidentSummary, getRecord } from '../log/summary.js';
import { notifyResourceChanged } from '../sync/notifications.js';
import { photoErrors } from './errors.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

interface PhotoReference {
  incidentId: string;
  photoId: string;
}

/** A device's photos survive sign-out, so the uploader may be a later member on that device. */
async function canUploadPhoto(
  executor: QueryExecutor,
  session: Session,
  authorId: string | null,
): Promise<boolean> {
  if (session.member.id === authorId || hasRole(session.member, 'officer')) return true;
  return (await listDeviceMembers(executor, session)).some(({ id }) => id === authorId);
}

/** Idempotent: the first image of a photo is kept and is never replaced. */
export async function savePhotoImage(
  database: Database,
  session: Session,
  reference: PhotoReference,
  image: StoredFile,
): Promise<void> {
  const { departmentId } = session;
  const { incidentId, photoId } = reference;
  if (!image.content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw photoErrors.notJpeg();
  }
  await runTransaction(database, async (transaction) => {
    const incident = await findIncidentRow(transaction, departmentId, incidentId);
    if (!incident || !(await canUploadToIncident(transaction, session, incident))) {
      throw httpErrors.notFound('Incident', incidentId);
    }
    assertIncidentNotDeleted(incident);
    const record = { recordType: 'photo', recordId: photoId } as const;
    const creatingEntry = await findCreatingEntry(transaction, incident, record);
    if (!creatingEntry) throw photoErrors.notLogged(photoId);
    if (!(await canUploadPhoto(transaction, session, creatingEntry.memberId))) {
      throw httpErrors.forbidden(`Only its author or an officer uploads photo ${photoId}`);
    }
    const fileId = await storeFile(transaction, departmentId, image);
    const insertedRows = await transaction
      .insert(photoImages)
      .values({ ...reference, fileId })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length === 0) await deleteFile(transaction, departmentId, fileId);
    else await notifyResourceChanged(transaction, departmentId, 'photos');
  });
}

export async function loadPhotoImage(
  database: Database,
  session: Session,
  reference: PhotoReference,
): Promise<StoredFile> {
  const { incidentId, photoId } = reference;
  const incident = await getIncidentRow(database, session, incidentId);
  const entries = await listRecordEntries(database, incident, photoId);
  const photo = getRecord(buildIncidentSummary(incidentId, entries), 'photo', photoId);
  if (!photo) throw httpErrors.notFound('Photo', photoId);

  const [row] = await database
    .select()
    .from(photoImages)
    .where(and(eq(photoImages.incidentId, incidentId), eq(photoImages.photoId, photoId)));
  const file = row && (await findFile(database, session.departmentId, row.fileId));
  if (!file) throw photoErrors.notUploaded(photoId);
  return file;
}

/** Returns every uploaded image of the incident by photo id, those of deleted photos included. */
export async function loadPhotoImages(
  executor: QueryExecutor,
  incident: IncidentReference,
): Promise<Map<string, Buffer>> {
  const rows = await executor
    .select({ photoId: photoImages.photoId, content: files.content })
    .from(photoImages)
    .innerJoin(files, eq(files.id, photoImages.fileId))
    .where(
      and(eq(photoImages.incidentId, incident.id), eq(files.departmentId, incident.departmentId)),
    );
  return new Map(rows.map(({ photoId, content }) => [photoId, content]));
}
