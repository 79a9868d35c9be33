import { startOfDay } from 'date-fns';

import type { AnalysisSummary } from '@/lib/api/types';
import type { AnalysisFilter } from '@/lib/query/queryKeys';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { isSameAthlete } from '@/utils/labels';

export type HistoryFilter = Pick<AnalysisFilter, 'event' | 'label'>;

export type HistoryEntry = AnalysisSummary | QueueItem;

export interface HistoryDay {
  key: string;
  startMs: number;
  data: HistoryEntry[];
}

export function isQueueItem(entry: HistoryEntry): entry is QueueItem {
  return 'state' in entry;
}

function getThrownAtMs(entry: HistoryEntry): number {
  return Date.parse(isQueueItem(entry) ? entry.details.thrownAt : entry.thrownAt);
}

export function matchesFilter(entry: HistoryEntry, filter: HistoryFilter): boolean {
  const { event, athleteLabel } = isQueueItem(entry) ? entry.details : entry;
  return (
    (filter.event === undefined || filter.event === event) &&
    (filter.label === undefined || isSameAthlete(filter.label, athleteLabel))
  );
}

/** Merges the loaded analyses with the upload queue into one entry a throw, newest first. */
export function mergeHistory(
  analyses: AnalysisSummary[],
  queueItems: QueueItem[],
  hasNextPage: boolean,
): HistoryEntry[] {
  const analysisIds = new Set(analyses.map(({ id }) => id));
  const replacedIds = new Set(queueItems.map(({ replacedAnalysisId }) => replacedAnalysisId));
  const oldestAnalysis = analyses.at(-1);

  const isOnLaterPage = (item: QueueItem) =>
    item.state.status === 'submitted' &&
    hasNextPage &&
    oldestAnalysis !== undefined &&
    getThrownAtMs(item) <= getThrownAtMs(oldestAnalysis);

  return [
    ...queueItems.filter((item) => !analysisIds.has(item.id) && !isOnLaterPage(item)),
    ...analyses.filter(({ id }) => !replacedIds.has(id)),
  ].sort((first, second) => getThrownAtMs(second) - getThrownAtMs(first));
}

/** Groups sorted entries by their day in the phone's time zone. */
export function groupByDay(entries: HistoryEntry[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const entry of entries) {
    const startMs = startOfDay(getThrownAtMs(entry)).getTime();
    const lastDay = days.at(-1);
    if (lastDay?.startMs === startMs) lastDay.data.push(entry);
    else days.push({ key: String(startMs), startMs, data: [entry] });
  }
  return days;
}
