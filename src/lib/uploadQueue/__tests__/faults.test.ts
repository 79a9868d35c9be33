import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiMock, getRequestBodies } from '@/testing/apiMock';
import { stallUploads } from '@/testing/queueFixtures';
import { QueueHarness } from '@/testing/QueueHarness';
import { RECORDED_VIDEO } from '@/testing/fakeServices';

import { MAX_BACKOFF_MS, MAX_REJECTED_UPLOAD_COUNT } from '../reducer';
import { STALL_TIMEOUT_MS } from '../uploadWithStallTimeout';

const EXPIRED_TARGET_ERROR = { isAxiosError: true, response: { status: 403 } };
const DROPPED_CONNECTION_ERROR = { isAxiosError: true };

jest.useFakeTimers();

let harness: QueueHarness;
beforeEach(() => {
  harness = new QueueHarness();
});
afterEach(() => harness.queue.stop());

describe('offline', () => {
  beforeEach(() => {
    harness.isOnline = false;
  });

  it('sends no request', async () => {
    await harness.submitRecording();

    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(apiMock.history.post).toEqual([]);
  });

  it('sends the throw when the connection returns', async () => {
    const id = await harness.submitRecording();

    harness.isOnline = true;
    await harness.queue.retryNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getStatus(id)).toBe('submitted');
  });
});

describe('an API error', () => {
  it('retries a 5xx after delays that double up to a minute', async () => {
    harness.server.rejectRequests('POST /videos', 503, 'service_unavailable');
    await harness.submitRecording();

    const delaysSec = [];
    while (delaysSec.length < 7) {
      const startMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSec.push((Date.now() - startMs) / 1000);
    }

    expect(delaysSec).toEqual([2, 4, 8, 16, 32, 60, 60]);
    expect(getRequestBodies('post', '/videos')).toHaveLength(8);
  });

  it('retries rate_limited only after retryAfterSec', async () => {
    harness.server.rejectRequests('POST /videos', 429, 'rate_limited', { retryAfterSec: 600 });
    const id = await harness.submitRecording();
    harness.server.clearFaults();

    await jest.advanceTimersByTimeAsync(599_000);
    expect(harness.getStatus(id)).toBe('waiting');

    await jest.advanceTimersByTimeAsync(1000);
    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('fails the item with the errorCode of a 4xx, and keeps its file', async () => {
    harness.server.rejectRequests('POST /videos', 422, 'video_too_long');

    const id = await harness.submitRecording();

    expect(harness.getItem(id).state).toEqual({ status: 'failed', errorCode: 'video_too_long' });
    expect(harness.fileNames.size).toBe(1);
  });

  it('does not retry a 4xx, even after a restart', async () => {
    harness.server.rejectRequests('POST /videos', 422, 'video_too_long');
    await harness.submitRecording();

    await harness.restartApp();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(getRequestBodies('post', '/videos')).toHaveLength(1);
  });

  it('sends a throw that met a 401 when the same user signs in again', async () => {
    harness.server.rejectRequests('POST /videos', 401, 'unauthorised');
    const id = await harness.submitRecording();

    harness.server.clearFaults();
    await harness.restartApp();

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('uploads again after upload_missing', async () => {
    harness.server.rejectRequests('POST /analyses', 409, 'upload_missing');
    const id = await harness.submitRecording();

    harness.server.clearFaults();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(harness.uploadFile).toHaveBeenCalledTimes(2);
    expect(harness.getStatus(id)).toBe('submitted');
  });

  it.each(['POST /videos', 'POST /analyses'])(
    'creates and charges one throw when the response to %s is lost',
    async (route) => {
      const { server } = harness;
      server.loseResponses(route);
      const id = await harness.submitRecording();

      server.clearFaults();
      await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

      expect(harness.getStatus(id)).toBe('submitted');
      expect([server.videos.size, server.analyses.size, server.usedCount]).toEqual([1, 1, 1]);
    },
  );
});

describe('an upload', () => {
  it('starts again however often the connection drops', async () => {
    harness.uploadFile.mockRejectedValue(DROPPED_CONNECTION_ERROR);
    const id = await harness.submitRecording();
    await jest.advanceTimersByTimeAsync(20 * MAX_BACKOFF_MS);

    harness.uploadFile.mockResolvedValue();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('gets a new target when the first has expired', async () => {
    harness.uploadFile.mockRejectedValueOnce(EXPIRED_TARGET_ERROR);
    await harness.submitRecording();

    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    const signatures = harness.uploadFile.mock.calls.map(([{ target }]) => target.fields.signature);
    expect(signatures).toEqual(['signature-1', 'signature-2']);
  });

  it('fails when the object store refuses every target', async () => {
    harness.uploadFile.mockRejectedValue(EXPIRED_TARGET_ERROR);
    const id = await harness.submitRecording();

    await jest.advanceTimersByTimeAsync(20 * MAX_BACKOFF_MS);

    expect(harness.getItem(id).state).toEqual({ status: 'failed', errorCode: 'upload_missing' });
    expect(harness.uploadFile).toHaveBeenCalledTimes(MAX_REJECTED_UPLOAD_COUNT);
  });

  it('starts again when it makes no progress', async () => {
    stallUploads(harness.services);
    const id = await harness.submitRecording();

    harness.uploadFile.mockResolvedValue();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + MAX_BACKOFF_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('continues past the stall timeout while it makes progress', async () => {
    stallUploads(harness.services);
    await harness.submitRecording();
    const [{ onProgress, signal }] = harness.uploadFile.mock.calls[0];

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    onProgress(0.6);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

    expect(signal.aborted).toBe(false);
  });

  it('ignores a progress event that follows its response', async () => {
    const id = await harness.submitRecording();

    harness.uploadFile.mock.calls[0][0].onProgress(1);
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getStatus(id)).toBe('submitted');
  });

  it('fails with file_missing when the clip is gone', async () => {
    harness.services.clipFiles.getFileUri.mockResolvedValue(null);

    const id = await harness.submitRecording();

    expect(harness.getItem(id).state).toEqual({ status: 'failed', errorCode: 'file_missing' });
  });
});

describe('a restart', () => {
  it.each([
    ['waiting', () => (harness.isOnline = false)],
    ['uploading', () => stallUploads(harness.services)],
    ['uploaded', () => harness.server.loseResponses('POST /analyses')],
    ['held', () => (harness.server.usedCount = 10)],
    ['submitted', () => {}],
  ])('with an item %s ends in exactly one analysis', async (status, stopAtStatus) => {
    stopAtStatus();
    const id = await harness.submitRecording();
    expect(harness.getStatus(id)).toBe(status);

    harness.isOnline = true;
    harness.uploadFile.mockResolvedValue();
    harness.server.clearFaults();
    harness.server.usedCount = 0;
    await harness.restartApp();

    expect(harness.getStatus(id)).toBe('submitted');
    expect([...harness.server.analyses.keys()]).toEqual([id]);
  });

  it('keeps a recording that was not submitted', async () => {
    const { clip } = await harness.queue.importVideo(RECORDED_VIDEO, 'camera');

    await harness.restartApp();

    expect(harness.getState().drafts).toEqual([clip]);
  });

  it.each([
    ['completed', (id) => harness.server.completeAnalysis(id)],
    ['was deleted', (id) => harness.server.analyses.delete(id)],
  ])(
    'deletes the file of an analysis that %s while the app was closed',
    async (_name, settleAnalysis) => {
      settleAnalysis(await harness.submitRecording());

      await harness.restartApp();

      expect(harness.fileNames.size).toBe(0);
    },
  );
});

describe('a full disk', () => {
  it('leaves no draft when the file cannot be moved', async () => {
    harness.services.clipFiles.storeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(harness.queue.importVideo(RECORDED_VIDEO, 'camera')).rejects.toThrow('ENOSPC');

    expect(harness.getState().drafts).toEqual([]);
  });

  it('rejects a submission that cannot be persisted', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(harness.submitThrow({ uploadedVideoId: 'video-1' })).rejects.toThrow('ENOSPC');

    expect(harness.getState().items).toEqual([]);
  });

  it('repeats a step whose outcome could not be persisted', async () => {
    harness.uploadFile.mockImplementationOnce(async () => {
      jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('ENOSPC'));
    });
    const id = await harness.submitRecording();

    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(harness.getStatus(id)).toBe('submitted');
  });
});
