import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { test } from '@playwright/test';

export function getSamplePath(name: string): string {
  return path.resolve('dev/public/samples', `${name}.mp4`);
}

/** Runs FFmpeg with the arguments, and returns the path of the clip that it wrote. */
export function generateClip(...ffmpegArguments: string[]): string {
  const clipPath = test.info().outputPath(`${randomUUID()}.mp4`);
  const outputArguments = ['-preset', 'ultrafast', '-pix_fmt', 'yuv420p', clipPath];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments, ...outputArguments]);
  return clipPath;
}

/** A tiny clip, which is the quickest input for the fake engine. */
export function generatePlainClip(durationSec = 3): string {
  return generateClip('-f', 'lavfi', '-i', `color=0x3F6B42:320x180:rate=10:d=${durationSec}`);
}
