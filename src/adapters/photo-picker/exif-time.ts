import { z } from 'zod';

const exifSchema = z.object({
  DateTimeOriginal: z.string().regex(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d$/),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(''),
});

/** Returns epoch milliseconds. A time with no offset is read in the device's time zone. */
export function parseExifTime(exif: unknown): number | null {
  const { data } = exifSchema.safeParse(exif);
  if (!data) return null;
  const isoTime = data.DateTimeOriginal.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  const time = Date.parse(isoTime + data.OffsetTimeOriginal);
  return time > 0 ? time : null;
}
