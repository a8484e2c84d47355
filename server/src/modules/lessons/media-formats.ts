const BOX_HEADER_BYTES = 8;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns the content of the first MP4 box named `type` among the boxes in `container`. */
function findBox(container: Buffer, type: string): Buffer | undefined {
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= container.length) {
    // A size of 1 means that a 64-bit size follows the type; 0 means the rest of the container.
    const shortSize = container.readUInt32BE(offset) || container.length - offset;
    const hasLongSize = shortSize === 1 && offset + 16 <= container.length;
    const size = hasLongSize ? Number(container.readBigUInt64BE(offset + 8)) : shortSize;
    if (size < BOX_HEADER_BYTES || offset + size > container.length) return undefined;
    if (container.toString('latin1', offset + 4, offset + 8) === type) {
      return container.subarray(offset + (hasLongSize ? 16 : BOX_HEADER_BYTES), offset + size);
    }
    offset += size;
  }
  return undefined;
}

/** Returns null unless `video` is a complete MP4 file that declares its duration. */
export function readMp4DurationSec(video: Buffer): number | null {
  const movie = findBox(video, 'ftyp') && findBox(video, 'mdat') && findBox(video, 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (!header || header.length < 32) return null;

  const hasLongFields = header[0] === 1;
  const unitsPerSecond = header.readUInt32BE(hasLongFields ? 20 : 12);
  const duration = hasLongFields ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);
  return unitsPerSecond > 0 && duration > 0 ? Math.ceil(duration / unitsPerSecond) : null;
}

export function isJpeg(image: Buffer): boolean {
  return image.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export function isWebVtt(captions: string): boolean {
  return /^\uFEFF?WEBVTT/.test(captions);
}

/** Returns the text of each WebVTT cue on one line, without its markup. */
export function listCueTexts(captions: string): string[] {
  return captions.split(/(?:\r?\n){2,}/).flatMap((block) => {
    const lines = block.split(/\r?\n/);
    const timingIndex = lines.findIndex((line) => line.includes('-->'));
    const text = lines
      .slice(timingIndex + 1)
      .join(' ')
      .replace(/<[^>]*>/g, '')
      .trim();
    return timingIndex === -1 || text === '' ? [] : [text];
  });
}
