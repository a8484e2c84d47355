import type { LessonInput } from '../catalog.js';

function buildBox(type: string, content: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(content.length + header.length);
  header.write(type, 4, 'latin1');
  return Buffer.concat([header, content]);
}

/** Builds an MP4 container whose media data is `mediaText`. */
export function buildMp4(durationSec: number, mediaText = 'frames'): Buffer {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(durationSec * 1000, 16);
  return Buffer.concat([
    buildBox('ftyp', Buffer.from('isom')),
    buildBox('moov', buildBox('mvhd', movieHeader)),
    buildBox('mdat', Buffer.from(mediaText)),
  ]);
}

export function buildLesson(videoId: string, overrides: Partial<LessonInput> = {}): LessonInput {
  return {
    videoId,
    title: 'Radio reports',
    summary: 'Give a size-up.',
    video: buildMp4(42),
    thumbnail: Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
    captions:
      'WEBVTT\n\nNOTE draft\n\n1\n00:00.000 --> 00:02.000\nKey the\n<b>radio</b>.\n\n00:02.000 --> 00:04.000\nSpeak.\n',
    ...overrides,
  };
}
