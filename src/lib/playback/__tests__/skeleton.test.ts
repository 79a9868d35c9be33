import { getHighlight, getSkeletonLines } from '../skeleton';

const HIP = { x: 0, y: 0 };
const KNEE = { x: 1, y: 1 };
const ANKLE = { x: 1, y: 2 };
const OTHER_ANKLE = { x: 3, y: 2 };
const POSE = new Map([
  ['left_hip', HIP],
  ['left_knee', KNEE],
  ['left_ankle', ANKLE],
  ['right_ankle', OTHER_ANKLE],
]);

it('draws only the bones whose ends were both seen', () => {
  expect(getSkeletonLines(POSE)).toEqual([
    [HIP, KNEE],
    [KNEE, ANKLE],
  ]);
});

it('highlights the angle at the second of three joints measured in degrees', () => {
  const measurement = { unit: 'degrees', joints: ['left_hip', 'left_knee', 'left_ankle'] };

  expect(getHighlight(POSE, measurement).angle).toEqual([HIP, KNEE, ANKLE]);
});

it('highlights no angle if one of its joints was not seen', () => {
  const measurement = { unit: 'degrees', joints: ['left_knee', 'left_ankle', 'left_toe'] };

  expect(getHighlight(POSE, measurement).angle).toBeNull();
});

it('joins the two joints of a measured distance', () => {
  const measurement = { unit: 'percent', joints: ['left_ankle', 'right_ankle'] };

  expect(getHighlight(POSE, measurement).lines).toEqual([[ANKLE, OTHER_ANKLE]]);
});
