import { getPoseAtTime } from '../pose';

const TRACK = {
  joints: ['head', 'left_knee'],
  frames: [
    { timeSec: 1, coordinates: [0.2, 0.2, 0.2, 0.6] },
    { timeSec: 1.033, coordinates: [0.3, 0.2, 0.3, 0.6] },
    { timeSec: 1.433, coordinates: [0.7, 0.6, null, null] },
    { timeSec: 3, coordinates: [0.9, 0.2, 0.9, 0.6] },
  ],
};

it('returns a sample on its own frame although its time is rounded', () => {
  expect(getPoseAtTime(TRACK, 31 / 30).get('left_knee')).toEqual({ x: 0.3, y: 0.6 });
});

it('interpolates by time between unevenly spaced samples', () => {
  expect(getPoseAtTime(TRACK, 1.133).get('head')).toEqual({
    x: expect.closeTo(0.4),
    y: expect.closeTo(0.3),
  });
});

it('omits a joint that a neighbouring sample lacks', () => {
  expect(getPoseAtTime(TRACK, 1.133).has('left_knee')).toBe(false);
});

it.each([
  ['before the first sample', 0.9],
  ['across a long gap', 2],
  ['after the last sample', 3.1],
])('returns no pose %s', (_description, timeSec) => {
  expect(getPoseAtTime(TRACK, timeSec)).toBeNull();
});
