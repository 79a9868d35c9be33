import { getDisplayedFrameIndex, getNearestFrameIndex, getSeekPositionSec } from '../frames';

const CLIP = { durationSec: 2, frameRate: 30 };

it('maps a rounded report time to its frame', () => {
  expect(getNearestFrameIndex(0.033, CLIP)).toBe(1);
});

it.each([
  [-1, 0],
  [2, 59],
])('clamps %d s to frame %d of the clip', (timeSec, expectedIndex) => {
  expect(getNearestFrameIndex(timeSec, CLIP)).toBe(expectedIndex);
});

it('keeps a frame displayed until the next one starts', () => {
  expect(getDisplayedFrameIndex(0.06, CLIP)).toBe(1);
});

describe.each([24, 25, 30000 / 1001, 30, 60000 / 1001, 60])('at %d fps', (frameRate) => {
  const clip = { durationSec: 20, frameRate };
  const frameIndices = Array.from({ length: 400 }, (_, index) => index);
  const positionsSec = frameIndices.map((index) => getSeekPositionSec(index, clip));

  it('seeks inside the requested frame', () => {
    expect(positionsSec.map((positionSec) => Math.floor(positionSec * frameRate))).toEqual(
      frameIndices,
    );
  });

  it('seeks no later than the start of the frame after truncation to a millisecond', () => {
    const excessesSec = positionsSec.map(
      (positionSec, index) => Math.floor(positionSec * 1000) / 1000 - index / frameRate,
    );

    expect(Math.max(...excessesSec)).toBeLessThan(1e-9);
  });
});
