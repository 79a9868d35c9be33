import { computeFrameRect, createFraming, projectPoint } from '../framing';

const LANDSCAPE = { widthPx: 1280, heightPx: 720 };
const PORTRAIT = { widthPx: 720, heightPx: 1280 };
const VIEWPORT = { width: 390, height: 250 };
const THROW_RANGE = { startSec: 0, endSec: 3 };

/** Three seconds of an athlete who is a fifth of the frame high, with the head at getX, getY. */
function createTrack(getX, getY = (_timeSec) => 0.4) {
  const timesSec = Array.from({ length: 91 }, (_, index) => index / 30);
  return {
    joints: ['head', 'left_ankle'],
    frames: timesSec.map((timeSec) => ({
      timeSec,
      coordinates: [getX(timeSec), getY(timeSec), getX(timeSec) + 0.04, getY(timeSec) + 0.2],
    })),
  };
}

describe('computeFrameRect', () => {
  it('zooms until a small athlete fills most of the viewport', () => {
    const frameRect = computeFrameRect(
      { x: 0.5, y: 0.4, width: 0.05, height: 0.2 },
      LANDSCAPE,
      VIEWPORT,
    );

    expect((0.2 * frameRect.height) / VIEWPORT.height).toBeCloseTo(0.78);
  });

  it('limits the magnification of a tiny athlete', () => {
    const frameRect = computeFrameRect(
      { x: 0.5, y: 0.5, width: 0, height: 0 },
      LANDSCAPE,
      VIEWPORT,
    );

    expect(frameRect.width / LANDSCAPE.widthPx).toBe(2.5);
  });

  it('keeps the viewport covered when the athlete is in a corner', () => {
    const frameRect = computeFrameRect(
      { x: 0, y: 0, width: 0.05, height: 0.2 },
      LANDSCAPE,
      VIEWPORT,
    );

    expect(frameRect).toMatchObject({ x: 0, y: 0 });
  });

  it('centres the whole frame when the athlete fills a portrait clip', () => {
    const frameRect = computeFrameRect({ x: 0.1, y: 0, width: 0.6, height: 1 }, PORTRAIT, VIEWPORT);

    expect(frameRect).toEqual({ x: (390 - 140.625) / 2, y: 0, width: 140.625, height: 250 });
  });
});

describe('createFraming', () => {
  it('centres an athlete who has crossed the circle', () => {
    const getX = (timeSec) => 0.45 + 0.03 * timeSec;

    const getFrameRect = createFraming(createTrack(getX), THROW_RANGE, LANDSCAPE, VIEWPORT);

    const { x } = projectPoint({ x: getX(2.5) + 0.02, y: 0.5 }, getFrameRect(2.5));
    expect(x / VIEWPORT.width).toBeCloseTo(0.5);
  });

  it('does not pan vertically when the athlete rises', () => {
    const track = createTrack(
      () => 0.5,
      (timeSec) => 0.4 - 0.01 * timeSec,
    );

    const getFrameRect = createFraming(track, THROW_RANGE, LANDSCAPE, VIEWPORT);

    expect(getFrameRect(0).y).toBe(getFrameRect(3).y);
  });

  it('shows the whole frame without a track', () => {
    const getFrameRect = createFraming(
      { joints: [], frames: [] },
      THROW_RANGE,
      LANDSCAPE,
      VIEWPORT,
    );

    expect(getFrameRect(1)).toMatchObject({ x: 0, width: VIEWPORT.width });
  });

  describe('for an athlete who runs across the frame', () => {
    const getX = (timeSec) => 0.05 + 0.28 * timeSec;
    const getFrameRect = createFraming(createTrack(getX), THROW_RANGE, LANDSCAPE, VIEWPORT);

    it('zooms in', () => {
      expect(getFrameRect(1).width).toBeGreaterThan(3 * VIEWPORT.width);
    });

    it.each([0, 0.5, 1.5, 3])('keeps the athlete in view at %d s', (timeSec) => {
      const { x } = projectPoint({ x: getX(timeSec), y: 0.4 }, getFrameRect(timeSec));

      expect(Math.abs(x - VIEWPORT.width / 2)).toBeLessThan(0.4 * VIEWPORT.width);
    });
  });
});
