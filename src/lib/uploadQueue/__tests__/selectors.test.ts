import { createQueueItem, createStoredClip } from '@/testing/queueFixtures';

import { countRemainingAnalyses, countUnsentClips } from '../selectors';

const QUOTA = { dailyLimit: 10, usedCount: 3, resetsAt: '2999-01-01T00:00:00Z' };

const createItems = (...statuses) =>
  statuses.map((status) => createQueueItem({ state: { status } }));

describe('countRemainingAnalyses', () => {
  it('subtracts the clips that are still to be sent', () => {
    expect(
      countRemainingAnalyses(QUOTA, createItems('waiting', 'uploading', 'uploaded', 'held')),
    ).toBe(3);
  });

  it('does not subtract charged, failed or cancelled clips', () => {
    expect(countRemainingAnalyses(QUOTA, createItems('submitted', 'failed', 'cancelled'))).toBe(7);
  });

  it('is never negative', () => {
    expect(countRemainingAnalyses({ ...QUOTA, usedCount: 10 }, createItems('held'))).toBe(0);
  });

  it('ignores the used count of a day that has ended', () => {
    expect(countRemainingAnalyses({ ...QUOTA, resetsAt: '2020-01-01T00:00:00Z' }, [])).toBe(10);
  });
});

describe('countUnsentClips', () => {
  it('counts drafts and every item that the server does not have', () => {
    const items = createItems('waiting', 'failed', 'cancelled', 'submitted');

    expect(countUnsentClips({ drafts: [createStoredClip()], items })).toBe(4);
  });
});
