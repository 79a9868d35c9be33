import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiMock } from '@/testing/apiMock';
import { stallUploads } from '@/testing/queueFixtures';
import { QueueHarness } from '@/testing/QueueHarness';
import { RECORDED_VIDEO } from '@/testing/fakeServices';

import { MAX_BACKOFF_MS } from '../reducer';
import { clearUploadQueue } from '../UploadQueue';

jest.useFakeTimers();

let harness: QueueHarness;
beforeEach(() => {
  harness = new QueueHarness();
});
afterEach(() => harness.queue.stop());

describe('cancelUpload', () => {
  async function cancelStalledUpload() {
    stallUploads(harness.services);
    const id = await harness.submitRecording();
    await harness.queue.cancelUpload(id);
    await jest.advanceTimersByTimeAsync(0);
    harness.uploadFile.mockResolvedValue();
    return id;
  }

  it('aborts the transfer', async () => {
    await cancelStalledUpload();

    expect(harness.uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('deletes the uploaded object', async () => {
    await cancelStalledUpload();

    expect(harness.server.videos.size).toBe(0);
  });

  it('leaves a cancelled item that uses no quota', async () => {
    const id = await cancelStalledUpload();

    await harness.restartApp();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(harness.getStatus(id)).toBe('cancelled');
    expect(harness.server.usedCount).toBe(0);
  });

  it('lets the next throw upload', async () => {
    await cancelStalledUpload();

    expect(harness.getStatus(await harness.submitRecording())).toBe('submitted');
  });

  it('keeps the file, so that the throw can be resubmitted', async () => {
    const replacedId = await cancelStalledUpload();

    await harness.submitThrow({ editedClip: harness.getItem(replacedId).editedClip, replacedId });

    expect(harness.getState().items.map(({ state }) => state.status)).toEqual(['submitted']);
  });

  it('does nothing once the server may have the analysis', async () => {
    harness.server.loseResponses('POST /analyses');
    const id = await harness.submitRecording();

    await harness.queue.cancelUpload(id);

    expect(harness.getStatus(id)).toBe('uploaded');
  });
});

it('replaces an original that the server has just accepted with the edited throw', async () => {
  harness.server.loseResponses('POST /analyses');
  const replacedId = await harness.submitRecording();
  harness.server.clearFaults();
  const { details, editedClip } = harness.getItem(replacedId);

  await harness.submitThrow({ details: { ...details, event: 'hammer' }, editedClip, replacedId });

  expect([...harness.server.analyses.values()]).toMatchObject([{ event: 'hammer' }]);
});

describe('discardThrow', () => {
  it('deletes an unsent throw and its file without a connection', async () => {
    harness.isOnline = false;
    apiMock.reset();
    const id = await harness.submitRecording();

    await harness.queue.discardThrow(id);

    expect(harness.getState().items).toEqual([]);
    expect(harness.fileNames.size).toBe(0);
  });

  it('deletes a failed analysis from the server and its file from the phone', async () => {
    const id = await harness.submitRecording();
    harness.server.failAnalysis(id, 'timeout');

    await harness.queue.discardThrow(id);

    expect([harness.server.analyses.size, harness.fileNames.size]).toEqual([0, 0]);
  });

  it('keeps the file when the server cannot delete the analysis', async () => {
    const id = await harness.submitRecording();
    apiMock.reset();

    await expect(harness.queue.discardThrow(id)).rejects.toMatchObject({
      errorCode: 'network_error',
    });

    expect(harness.fileNames.size).toBe(1);
  });
});

describe('another account on the same phone', () => {
  it("neither sees nor uploads the first account's throws", async () => {
    harness.isOnline = false;
    await harness.submitRecording();

    harness.isOnline = true;
    await harness.restartApp('user-2');

    expect(harness.getState().items).toEqual([]);
    expect(apiMock.history.post).toEqual([]);
  });

  it("does not submit the first account's upload that was in flight", async () => {
    let finishUpload;
    harness.uploadFile.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
    await harness.submitRecording();

    await harness.restartApp('user-2');
    finishUpload();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(harness.server.analyses.size).toBe(0);
  });
});

describe('clearUploadQueue', () => {
  beforeEach(async () => {
    await harness.submitRecording();
    await harness.queue.importVideo(RECORDED_VIDEO, 'camera');
    harness.queue.stop();
  });

  it("deletes the account's entries and files", async () => {
    await clearUploadQueue('user-1', harness.services.clipFiles);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(harness.fileNames.size).toBe(0);
    expect(harness.services.clipFiles.deleteTemporaryFiles).toHaveBeenCalled();
  });

  it("keeps another account's files", async () => {
    await clearUploadQueue('user-2', harness.services.clipFiles);

    expect(harness.fileNames.size).toBe(2);
  });
});
