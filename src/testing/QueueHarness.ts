import { getUneditedClip } from '@/lib/clips/trimRange';
import { UploadQueue, type Submission } from '@/lib/uploadQueue/UploadQueue';

import { createThrowDetails } from './queueFixtures';
import { FakeSubmissionServer } from './FakeSubmissionServer';
import { createFakeServices, RECORDED_VIDEO } from './fakeServices';

/** A running UploadQueue on fake services and a fake server. It requires Jest's fake timers. */
export class QueueHarness {
  readonly server = new FakeSubmissionServer();
  readonly services = createFakeServices();
  readonly uploadFile = this.services.uploader.uploadFile;
  readonly fileNames = this.services.clipFiles.fileNames;
  isOnline = true;
  queue = this.startQueue('user-1');

  /** Records a clip and submits it. Resolves to the analysis id when no step is due. */
  async submitRecording(overrides: Partial<Submission> = {}) {
    const { clip } = await this.queue.importVideo(RECORDED_VIDEO, 'camera');
    return this.submitThrow({ editedClip: getUneditedClip(clip), ...overrides });
  }

  async submitThrow(overrides: Partial<Submission>) {
    const id = await this.queue.submitThrow({
      details: createThrowDetails(),
      editedClip: null,
      ...overrides,
    });
    await jest.advanceTimersByTimeAsync(0);
    return id;
  }

  async restartApp(userId = 'user-1') {
    this.queue.stop();
    this.queue = this.startQueue(userId);
    await jest.advanceTimersByTimeAsync(0);
  }

  getState() {
    return this.queue.store.getState();
  }

  getItem(id: string) {
    return this.getState().items.find((item) => item.id === id);
  }

  getStatus(id: string) {
    return this.getItem(id)?.state.status;
  }

  private startQueue(userId: string) {
    const queue = new UploadQueue(userId, {
      services: this.services,
      isOnline: () => this.isOnline,
      onAnalysisReceived: jest.fn(),
      onAnalysisDeleted: jest.fn(),
    });
    void queue.start();
    return queue;
  }
}
