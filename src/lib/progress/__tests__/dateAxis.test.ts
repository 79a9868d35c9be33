import { createDateLabels } from '../dateAxis';

function getTexts(dates) {
  return createDateLabels(dates).map(({ text }) => text);
}

it('labels the first, middle and last day', () => {
  const dates = [11, 12, 13, 14, 15].map((day) => `2024-04-${day}T16:00`);

  expect(getTexts(dates)).toEqual(['11 Apr', '13 Apr', '15 Apr']);
});

it('labels the throws of one afternoon with their times', () => {
  expect(getTexts(['2024-04-11T16:05', '2024-04-11T16:20', '2024-04-11T16:42'])).toEqual([
    '11 Apr, 16:05',
    '16:42',
  ]);
});

it('labels more than a year of throws with months', () => {
  expect(getTexts(['2022-04-11T16:05', '2024-06-11T16:42'])).toEqual(['Apr 2022', 'Jun 2024']);
});
