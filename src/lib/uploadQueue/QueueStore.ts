import type { StoredClip } from '@/lib/clips/types';
import type { ClipFiles } from '@/services/types';

import { loadQueueState, saveQueueState } from './persistence';
import { EMPTY_QUEUE_STATE, reduceQueue } from './reducer';
import { listFileNames } from './selectors';
import type { QueueAction, QueueState } from './types';

/** One account's queue state. An action takes effect only after it is persisted. */
export class QueueStore {
  private state: QueueState | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly userId: string,
    private readonly clipFiles: ClipFiles,
  ) {}

  readonly getState = (): QueueState => this.state ?? EMPTY_QUEUE_STATE;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  loadState(): Promise<void> {
    return this.updateState(async (state) => state);
  }

  dispatch(action: QueueAction): Promise<void> {
    return this.updateState(async (state) => {
      const nextState = reduceQueue(state, action);
      // An upload starts from zero after a restart, so its progress is not persisted.
      if (action.type !== 'uploadProgressed') {
        // In this order, a crash between the two steps leaves no file without an entry.
        await this.deleteUnreferencedFiles(state, nextState);
        await saveQueueState(this.userId, nextState);
      }
      return nextState;
    });
  }

  /** Moves the file at sourceUri to clip.fileName. Listeners see the draft once the file is there. */
  addDraft(clip: StoredClip, sourceUri: string): Promise<void> {
    return this.updateState(async (state) => {
      const nextState = reduceQueue(state, { type: 'draftAdded', clip });
      await saveQueueState(this.userId, nextState);
      try {
        await this.clipFiles.storeFile(sourceUri, clip.fileName);
      } catch (error) {
        await saveQueueState(this.userId, state);
        throw error;
      }
      return nextState;
    });
  }

  /** Runs computeState after every earlier update has settled. */
  private updateState(computeState: (state: QueueState) => Promise<QueueState>): Promise<void> {
    const operation = this.lastOperation.then(async () => {
      this.state = await computeState(this.state ?? (await loadQueueState(this.userId)));
      this.listeners.forEach((listener) => listener());
    });
    this.lastOperation = Promise.allSettled([operation]);
    return operation;
  }

  private async deleteUnreferencedFiles(state: QueueState, nextState: QueueState): Promise<void> {
    const keptFileNames = listFileNames(nextState);
    await Promise.all(
      listFileNames(state)
        .filter((fileName) => !keptFileNames.includes(fileName))
        .map((fileName) => this.clipFiles.deleteFile(fileName)),
    );
  }
}
