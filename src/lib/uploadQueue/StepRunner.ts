import { classifyError } from './classifyError';
import type { QueueStore } from './QueueStore';
import { MAX_BACKOFF_MS } from './reducer';
import type { QueueDependencies, Step } from './steps';
import type { ItemStatus, QueueAction, QueueItem } from './types';

/** Runs step on one item at a time: the earliest in the queue that has a status and is due. */
export class StepRunner {
  private unsubscribe: (() => void) | null = null;
  private activeRun: { itemId: string; controller: AbortController } | null = null;
  private pausedItemId: string | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly statuses: ItemStatus[],
    private readonly step: Step,
    private readonly store: QueueStore,
    private readonly dependencies: QueueDependencies,
  ) {}

  start(): void {
    this.unsubscribe = this.store.subscribe(() => this.scheduleNextRun());
    this.scheduleNextRun();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.timeoutId);
    this.activeRun?.controller.abort();
  }

  setPausedItemId(itemId: string | null): void {
    this.pausedItemId = itemId;
    this.scheduleNextRun();
  }

  private scheduleNextRun(): void {
    clearTimeout(this.timeoutId);
    const items = this.store
      .getState()
      .items.filter(
        ({ id, state }) => id !== this.pausedItemId && this.statuses.includes(state.status),
      );

    if (this.activeRun) {
      const { itemId, controller } = this.activeRun;
      // The user has cancelled or discarded the item, or is editing it.
      if (!items.some(({ id }) => id === itemId)) {
        controller.abort();
      }
      return;
    }
    if (!this.unsubscribe || !this.dependencies.isOnline()) {
      return;
    }

    const nowMs = Date.now();
    const getDelayMs = (item: QueueItem): number => (item.nextAttemptAtMs ?? Infinity) - nowMs;
    const dueItem = items.find((item) => getDelayMs(item) <= 0);
    if (dueItem) {
      void this.runStep(dueItem);
    } else {
      this.scheduleAfter(Math.min(...items.map(getDelayMs)));
    }
  }

  private scheduleAfter(delayMs: number): void {
    if (Number.isFinite(delayMs)) {
      this.timeoutId = setTimeout(() => this.scheduleNextRun(), delayMs);
    }
  }

  private async runStep(item: QueueItem): Promise<void> {
    const controller = new AbortController();
    this.activeRun = { itemId: item.id, controller };
    try {
      const action = await this.getStepOutcome(item, controller.signal);
      if (!controller.signal.aborted) {
        await this.store.dispatch(action);
      }
      this.activeRun = null;
      this.scheduleNextRun();
    } catch {
      // The outcome could not be persisted, for example on a full disk, so the item is still due.
      this.activeRun = null;
      this.scheduleAfter(MAX_BACKOFF_MS);
    }
  }

  private async getStepOutcome(item: QueueItem, signal: AbortSignal): Promise<QueueAction> {
    const { id } = item;
    try {
      return await this.step(item, {
        ...this.dependencies,
        signal,
        onProgress: (fraction) =>
          void this.store.dispatch({ type: 'uploadProgressed', id, fraction }),
        // A response that arrives after sign-out must not reach the next account's cache.
        onAnalysisReceived: (analysis) => {
          if (!signal.aborted) {
            this.dependencies.onAnalysisReceived(analysis);
          }
        },
      });
    } catch (error) {
      return { ...classifyError(error, item), id };
    }
  }
}
