import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Cue, Recorder } from './recorder';

const LESSONS_DIRECTORY = path.resolve(__dirname, '../../server/lessons');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const MAX_DURATION_SEC = 89;
const MAX_VIDEO_BYTES = 2_000_000;

// Captions get a band above the picture, where a player's controls never cover them.
const CAPTION_STYLE = 'FontName=Inter SemiBold,FontSize=104,Alignment=10,MarginV=0,Outline=0';
const VIDEO_FILTER = [
  `color=0x0F172A:size=1200x126:rate=12,subtitles=captions.vtt:fontsdir=fonts:force_style='${CAPTION_STYLE}'[band]`,
  '[0]fps=12,pad=1200:834:(ow-iw)/2:0:color=0x0F172A,format=yuv420p[picture]',
  '[band][picture]vstack=shortest=1',
].join(';');

interface LessonDetails {
  videoId: string;
  position: number;
  title: string;
  summary: string;
}

function formatCueTime(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 23);
}

function formatWebVtt(cues: readonly Cue[]): string {
  const blocks = cues.map(
    ({ startSec, endSec, text }) =>
      `${formatCueTime(startSec)} --> ${formatCueTime(endSec)}\n${text}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
}

async function runFfmpeg(directory: string, ffmpegArguments: string[]): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-y', '-loglevel', 'error', ...ffmpegArguments], {
    cwd: directory,
  });
}

async function encodeLesson(
  directory: string,
  { frames, cues, thumbnail }: Recorder,
): Promise<void> {
  if (!thumbnail) throw new Error('the lesson script must call captureThumbnail');
  await mkdir(path.join(directory, 'fonts'));
  await copyFile(FONT_PATH, path.join(directory, 'fonts/caption.ttf'));
  await writeFile(path.join(directory, 'captions.vtt'), formatWebVtt(cues));
  await writeFile(path.join(directory, 'thumbnail.png'), thumbnail);
  await Promise.all(
    frames.map(({ image }, index) => writeFile(path.join(directory, `${index}.png`), image)),
  );
  const frameList = frames.map(
    ({ durationSec }, index) => `file ${index}.png\nduration ${durationSec}\n`,
  );
  await writeFile(path.join(directory, 'frames.txt'), frameList.join(''));

  await runFfmpeg(directory, [
    ...['-f', 'concat', '-i', 'frames.txt', '-filter_complex', VIDEO_FILTER],
    ...['-c:v', 'libx264', '-crf', '26', '-tune', 'animation', '-g', '120'],
    // The index goes first, so playback starts before the download ends.
    ...['-movflags', '+faststart', 'video.mp4'],
  ]);
  await runFfmpeg(directory, [
    '-i',
    'thumbnail.png',
    '-vf',
    'scale=720:-2',
    '-q:v',
    '4',
    'thumbnail.jpg',
  ]);
}

/** Encodes the recording into server/lessons/, and throws if it is too long or too large. */
export async function saveLesson(
  recorder: Recorder,
  { videoId, ...details }: LessonDetails,
): Promise<void> {
  if (recorder.durationSec > MAX_DURATION_SEC) {
    throw new Error(
      `${videoId} must last at most ${MAX_DURATION_SEC} s, recorded ${recorder.durationSec}`,
    );
  }
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'bugle-lesson-'));
  try {
    await encodeLesson(workDirectory, recorder);
    const { size } = await stat(path.join(workDirectory, 'video.mp4'));
    if (size > MAX_VIDEO_BYTES)
      throw new Error(`${videoId} must be at most ${MAX_VIDEO_BYTES} bytes, encoded ${size}`);

    const outputDirectory = path.join(LESSONS_DIRECTORY, videoId);
    await mkdir(outputDirectory, { recursive: true });
    for (const fileName of ['video.mp4', 'thumbnail.jpg', 'captions.vtt']) {
      await copyFile(path.join(workDirectory, fileName), path.join(outputDirectory, fileName));
    }
    await writeFile(
      path.join(outputDirectory, 'lesson.json'),
      `${JSON.stringify(details, null, 2)}\n`,
    );
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}
