import { getUneditedClip } from '@/lib/clips/trimRange';
import type { StoredClip } from '@/lib/clips/types';
import { loadQueueState, saveQueueState } from '@/lib/uploadQueue/persistence';
import { listFileNames } from '@/lib/uploadQueue/selectors';
import type { QueueItem, QueueState, ThrowDetails } from '@/lib/uploadQueue/types';

import { createFakeServices } from './fakeServices';
import { createProfile } from './fixtures';

export function createStoredClip(overrides: Partial<StoredClip> = {}): StoredClip {
  return {
    fileName: 'clip-1.mp4',
    source: 'camera',
    contentType: 'video/mp4',
    sizeBytes: 14_000_000,
    durationSec: 6,
    createdAt: '2026-05-10T15:42:00Z',
    ...overrides,
  };
}

export function createThrowDetails(overrides: Partial<ThrowDetails> = {}): ThrowDetails {
  return {
    event: 'discus',
    focusAreas: ['overall'],
    handedness: 'right',
    shotStyle: null,
    athleteLabel: null,
    distance: null,
    implementWeightKg: null,
    title: null,
    note: null,
    thrownAt: '2026-05-10T16:00:00Z',
    ...overrides,
  };
}

export function createQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
  return {
    id: 'queued-analysis',
    videoId: 'queued-video',
    details: createThrowDetails(),
    editedClip: null,
    replacedAnalysisId: null,
    state: { status: 'waiting' },
    nextAttemptAtMs: null,
    failureCount: 0,
    rejectedUploadCount: 0,
    ...overrides,
  };
}

/** Returns an item with a file, under the ids of createAnalysisDetail. */
export function createItemWithClip(overrides: Partial<QueueItem> = {}): QueueItem {
  const editedClip = getUneditedClip(createStoredClip());
  return createQueueItem({ id: 'analysis-1', videoId: 'video-1', editedClip, ...overrides });
}

/** Stores a queue for the test account, and returns services that hold its files. */
export async function seedUploadQueue({ drafts = [], items = [] }: Partial<QueueState>) {
  const services = createFakeServices();
  listFileNames({ drafts, items }).forEach((name) => services.clipFiles.fileNames.add(name));
  await saveQueueState(createProfile().id, { drafts, items });
  return services;
}

export function readUploadQueue() {
  return loadQueueState(createProfile().id);
}

export function createProfileWithUsedCount(usedCount: number) {
  return createProfile({ quota: { ...createProfile().quota, usedCount } });
}

/** Makes uploads report fraction and then wait until they are aborted. */
export function stallUploads(services: ReturnType<typeof createFakeServices>, fraction = 0.5) {
  services.uploader.uploadFile.mockImplementation(({ signal, onProgress }) => {
    onProgress(fraction);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
}
