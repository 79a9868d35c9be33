import { getRequestBodies } from '@/testing/apiMock';
import { createThrowDetails, stallUploads } from '@/testing/queueFixtures';
import { QueueHarness } from '@/testing/QueueHarness';
import { PICKED_VIDEO, RECORDED_VIDEO } from '@/testing/fakeServices';

import { PENDING_COUNT_POLL_INTERVAL_MS } from '../steps';

const DAY_MS = 25 * 3_600_000;

jest.useFakeTimers();

let harness: QueueHarness;
beforeEach(() => {
  harness = new QueueHarness();
});
afterEach(() => harness.queue.stop());

it('lists a draft only once its file is stored', async () => {
  const storedFileCounts = [];
  harness.queue.store.subscribe(() => {
    if (harness.getState().drafts.length > 0) storedFileCounts.push(harness.fileNames.size);
  });

  await harness.queue.importVideo(RECORDED_VIDEO, 'camera');

  expect(storedFileCounts).toEqual([1]);
});

it('deletes the temporary file of a rejected video', async () => {
  const { clipFiles, videoMetadata } = harness.services;
  videoMetadata.readSizeBytes.mockResolvedValue(900_000_000);

  await harness.queue.importVideo(PICKED_VIDEO, 'gallery');

  expect(clipFiles.deleteTemporaryFile).toHaveBeenCalledWith(PICKED_VIDEO.uri);
});

describe('a submitted throw', () => {
  it('sends its size, type, trim range and rotation under an id made on the phone', async () => {
    const { clip } = await harness.queue.importVideo(RECORDED_VIDEO, 'camera');

    const id = await harness.submitThrow({
      editedClip: { clip, trimRange: { startSec: 1.5, endSec: 5 }, rotationDeg: 90 },
    });

    expect(getRequestBodies('post', '/videos')).toEqual([
      {
        id: harness.getItem(id).videoId,
        sizeBytes: 14_000_000,
        contentType: 'video/quicktime',
        trimStartSec: 1.5,
        trimEndSec: 5,
        rotationDeg: 90,
      },
    ]);
  });

  it('creates its analysis with the details and an id made on the phone', async () => {
    const details = createThrowDetails({ focusAreas: ['release'], distance: 44.8 });

    const id = await harness.submitRecording({ details });

    expect(getRequestBodies('post', '/analyses')).toEqual([
      { id, videoId: harness.getItem(id).videoId, ...details },
    ]);
  });

  it('reports the progress of its upload', async () => {
    stallUploads(harness.services, 0.68);

    const id = await harness.submitRecording();

    expect(harness.getItem(id).state).toEqual({ status: 'uploading', fraction: 0.68 });
  });

  it('keeps the screen on during its upload', async () => {
    const { acquireLock, releaseLock } = harness.services.keepAwake;
    stallUploads(harness.services);

    await harness.submitRecording();

    expect(acquireLock).toHaveBeenCalledTimes(1);
    expect(releaseLock).not.toHaveBeenCalled();
  });

  it('lets the screen sleep after its upload fails', async () => {
    harness.uploadFile.mockRejectedValue(new Error('Network Error'));

    await harness.submitRecording();

    expect(harness.services.keepAwake.releaseLock).toHaveBeenCalledTimes(1);
  });

  it('waits while an earlier throw uploads', async () => {
    stallUploads(harness.services);
    await harness.submitRecording();

    const id = await harness.submitRecording();

    expect(harness.getStatus(id)).toBe('waiting');
  });

  it('is no longer a draft', async () => {
    await harness.submitRecording();

    expect(harness.getState().drafts).toEqual([]);
  });

  it('keeps its file when the analysis fails', async () => {
    const id = await harness.submitRecording();

    await harness.queue.handleAnalysisStatus(harness.server.failAnalysis(id, 'timeout'));

    expect(harness.fileNames.size).toBe(1);
  });

  it('leaves the queue with its file when the analysis completes', async () => {
    const id = await harness.submitRecording();

    await harness.queue.handleAnalysisStatus(harness.server.completeAnalysis(id));

    expect(harness.getState().items).toEqual([]);
    expect(harness.fileNames.size).toBe(0);
  });
});

describe('a backlog', () => {
  async function submitThreeRecordings() {
    return [
      await harness.submitRecording(),
      await harness.submitRecording(),
      await harness.submitRecording(),
    ];
  }

  it('has at most two analyses pending', async () => {
    const ids = await submitThreeRecordings();

    await jest.advanceTimersByTimeAsync(10 * PENDING_COUNT_POLL_INTERVAL_MS);

    expect([...harness.server.analyses.keys()]).toEqual(ids.slice(0, 2));
  });

  it('submits the next throw as soon as the app sees an analysis complete', async () => {
    const ids = await submitThreeRecordings();

    await harness.queue.handleAnalysisStatus(harness.server.completeAnalysis(ids[0]));
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getStatus(ids[2])).toBe('submitted');
  });

  it("submits after another phone's analyses complete", async () => {
    harness.server.addAnalysis({ id: 'other-1', status: 'queued' });
    harness.server.addAnalysis({ id: 'other-2', status: 'queued' });
    const id = await harness.submitRecording();

    harness.server.completeAnalysis('other-1');
    await jest.advanceTimersByTimeAsync(PENDING_COUNT_POLL_INTERVAL_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });
});

describe('a throw past the quota', () => {
  it('is held without an upload', async () => {
    harness.server.usedCount = 10;

    const id = await harness.submitRecording();

    expect(harness.getStatus(id)).toBe('held');
    expect(harness.uploadFile).not.toHaveBeenCalled();
  });

  it('is uploaded once when the quota runs out after its upload', async () => {
    harness.uploadFile.mockImplementationOnce(async () => void (harness.server.usedCount = 10));
    const id = await harness.submitRecording();

    harness.server.usedCount = 0;
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(harness.getStatus(id)).toBe('submitted');
    expect(harness.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('is sent when the quota resets', async () => {
    harness.server.usedCount = 10;
    const id = await harness.submitRecording();

    harness.server.usedCount = 0;
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('is sent when a failed analysis is refunded', async () => {
    harness.server.usedCount = 9;
    const firstId = await harness.submitRecording();
    const heldId = await harness.submitRecording();

    await harness.queue.handleAnalysisStatus(harness.server.failAnalysis(firstId, 'timeout'));
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getStatus(heldId)).toBe('submitted');
  });

  it("is not retried in a loop when the phone's clock is past resetsAt", async () => {
    harness.server.rejectRequests('POST /videos', 429, 'quota_exceeded', {
      resetsAt: '2020-01-01T00:00:00Z',
    });
    await harness.submitRecording();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getRequestBodies('post', '/videos')).toHaveLength(1);
  });
});

describe('a re-analysis', () => {
  it('reuses the uploaded video', async () => {
    const id = await harness.submitThrow({ uploadedVideoId: 'video-1' });

    expect(harness.server.analyses.get(id).videoId).toBe('video-1');
    expect(harness.uploadFile).not.toHaveBeenCalled();
  });

  it('is sent after a quota hold, although it has no file', async () => {
    harness.server.usedCount = 10;
    const id = await harness.submitThrow({ uploadedVideoId: 'video-1' });

    harness.server.usedCount = 0;
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('fails when the video has been deleted', async () => {
    harness.server.rejectRequests('POST /analyses', 409, 'upload_missing');

    const id = await harness.submitThrow({ uploadedVideoId: 'video-1' });

    expect(harness.getItem(id).state).toEqual({ status: 'failed', errorCode: 'not_found' });
  });
});

describe('a replacement for a failed analysis', () => {
  async function submitFailingRecording() {
    const id = await harness.submitRecording();
    harness.server.failAnalysis(id, 'no_throw_detected');
    const { videoId, editedClip } = harness.getItem(id);
    return { replacedId: id, uploadedVideoId: videoId, editedClip };
  }

  it('deletes the failed analysis', async () => {
    const id = await harness.submitThrow(await submitFailingRecording());

    expect([...harness.server.analyses.keys()]).toEqual([id]);
  });

  it('leaves the failed analysis until the server accepts the replacement', async () => {
    const submission = await submitFailingRecording();
    harness.server.rejectRequests('POST /analyses', 503, 'service_unavailable');

    await harness.submitThrow(submission);

    expect([...harness.server.analyses.keys()]).toEqual([submission.replacedId]);
  });

  it('takes over the file', async () => {
    const id = await harness.submitThrow(await submitFailingRecording());

    expect(harness.getState().items).toEqual([expect.objectContaining({ id })]);
    expect(harness.fileNames.size).toBe(1);
  });
});
