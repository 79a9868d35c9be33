import { createTimeline, getFrameAtX, getXAtFrame, positionSegments } from '../timeline';

const CLIP = { durationSec: 20, frameRate: 30 };
const SMALL_PHONE_TRACK_WIDTH = 280;

function createPhase(name, startSec, endSec, keyFrameSec = startSec) {
  return { name, startSec, endSec, keyFrameSec };
}

const PHASES = [
  createPhase('wind-up', 10, 12),
  createPhase('entry', 12, 12.5),
  createPhase('flight', 12.5, 12.6),
  createPhase('power position', 12.6, 12.8),
  createPhase('release', 12.8, 13),
];

describe('createTimeline', () => {
  it('divides every frame among the phases and the footage around them', () => {
    const segments = createTimeline({ clip: CLIP, phases: PHASES.slice(-2) });

    expect(segments).toMatchObject([
      { phaseName: null, startIndex: 0, endIndex: 378 },
      { phaseName: 'power position', startIndex: 378, endIndex: 384 },
      { phaseName: 'release', startIndex: 384, endIndex: 391 },
      { phaseName: null, startIndex: 391, endIndex: 600 },
    ]);
  });

  it('omits a phase that is not in the clip', () => {
    const phases = [createPhase('entry', null, null), createPhase('release', 0, 20)];

    expect(createTimeline({ clip: CLIP, phases })).toMatchObject([{ phaseName: 'release' }]);
  });

  it('gives one frame to a phase of no duration', () => {
    const phases = [createPhase('flight', 1, 1), createPhase('release', 1, 2)];

    expect(createTimeline({ clip: CLIP, phases })[1]).toMatchObject({
      phaseName: 'flight',
      startIndex: 29,
      endIndex: 30,
    });
  });

  it('keeps a key frame at the end of a phase inside that phase', () => {
    const phases = [createPhase('entry', 0, 1, 1), createPhase('release', 1, 2)];

    expect(createTimeline({ clip: CLIP, phases })[0].keyFrameIndex).toBe(29);
  });
});

describe('a short throw in a long clip on a small phone', () => {
  const timeline = createTimeline({ clip: CLIP, phases: PHASES });
  const segments = positionSegments(timeline, SMALL_PHONE_TRACK_WIDTH, 1);

  it('makes every phase at least 44 points wide', () => {
    const widths = segments.filter(({ phaseName }) => phaseName).map(({ width }) => width);

    expect(Math.min(...widths)).toBeGreaterThanOrEqual(44);
  });

  it.each([1, 1.3])('fills the track exactly at font scale %d', (fontScale) => {
    const last = positionSegments(timeline, SMALL_PHONE_TRACK_WIDTH, fontScale).at(-1);

    expect(last.x + last.width).toBeCloseTo(SMALL_PHONE_TRACK_WIDTH);
  });

  it('maps each frame to a position and back', () => {
    const frameIndices = Array.from({ length: 600 }, (_, index) => index);

    expect(
      frameIndices.map((index) => getFrameAtX(segments, getXAtFrame(segments, index))),
    ).toEqual(frameIndices);
  });

  it.each([
    [-50, 0],
    [400, 599],
  ])('clamps a drag to x=%d to frame %d', (x, expectedIndex) => {
    expect(getFrameAtX(segments, x)).toBe(expectedIndex);
  });
});
