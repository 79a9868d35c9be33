import { createAnalysisSummary } from '@/testing/fixtures';
import { createQueueItem, createThrowDetails } from '@/testing/queueFixtures';

import { groupByDay, matchesFilter, mergeHistory } from '../history';

const newer = createAnalysisSummary({ id: 'newer', thrownAt: '2026-05-10T12:00:00Z' });
const older = createAnalysisSummary({ id: 'older', thrownAt: '2026-05-08T12:00:00Z' });

function createItemAt(thrownAt, overrides = {}) {
  return createQueueItem({ details: createThrowDetails({ thrownAt }), ...overrides });
}

it('orders queue items among analyses by the time of the throw', () => {
  const item = createItemAt('2026-05-09T12:00:00Z');

  expect(mergeHistory([newer, older], [item], false)).toEqual([newer, item, older]);
});

it("lists the server's version of a throw that is also in the queue", () => {
  const item = createQueueItem({ id: 'newer', state: { status: 'submitted' } });

  expect(mergeHistory([newer], [item], false)).toEqual([newer]);
});

it('lists a submitted throw until the server list has it', () => {
  const item = createItemAt('2026-05-11T12:00:00Z', { state: { status: 'submitted' } });

  expect(mergeHistory([newer], [item], true)).toEqual([item, newer]);
});

it('leaves a submitted throw to the page that has not loaded yet', () => {
  const item = createItemAt('2026-05-01T12:00:00Z', { state: { status: 'submitted' } });

  expect(mergeHistory([newer], [item], true)).toEqual([newer]);
});

it('hides an analysis that a queue item replaces', () => {
  const item = createQueueItem({ replacedAnalysisId: 'newer' });

  expect(mergeHistory([newer], [item], false)).toEqual([item]);
});

it.each([
  [undefined, 'Sam', true],
  ['sam', 'Sam', true],
  ['Sam', null, false],
  ['', null, true],
  ['', 'Sam', false],
])('matches label=%j against athleteLabel=%j: %s', (label, athleteLabel, expectedMatch) => {
  expect(matchesFilter(createAnalysisSummary({ athleteLabel }), { label })).toBe(expectedMatch);
});

it('splits days at local midnight', () => {
  const entries = ['2026-05-10T08:00:00Z', '2026-05-09T23:30:00Z', '2026-05-09T22:30:00Z'].map(
    (thrownAt) => createAnalysisSummary({ thrownAt }),
  );

  expect(groupByDay(entries).map((day) => day.data.length)).toEqual([2, 1]);
});
