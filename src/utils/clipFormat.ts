const BYTES_PER_MEGABYTE = 1_000_000;

/** "9.5" or "151". Rounds up, so that a size over a limit never reads as the limit. */
export function formatMegabytes(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return megabytes < 10 ? (Math.ceil(megabytes * 10) / 10).toFixed(1) : `${Math.ceil(megabytes)}`;
}

/** "6.2 s" */
export function formatSeconds(durationSec: number): string {
  return `${durationSec.toFixed(1)} s`;
}

/** "0:12", or "0:12.4" with one fraction digit. */
export function formatTimecode(timeSec: number, fractionDigitCount: 0 | 1 = 0): string {
  const roundedSec = Number(timeSec.toFixed(fractionDigitCount));
  const seconds = (roundedSec % 60).toFixed(fractionDigitCount);
  return `${Math.floor(roundedSec / 60)}:${seconds.padStart(fractionDigitCount ? 4 : 2, '0')}`;
}
