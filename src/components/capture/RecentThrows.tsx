import { useNavigation } from '@react-navigation/native';

import { AnalysisRow } from '@/components/history/AnalysisRow';
import { QueueItemRow } from '@/components/history/QueueItemRow';
import { Button, Section } from '@/components/ui';
import { useOpenAnalysis } from '@/hooks/useOpenAnalysis';
import { useQueueState } from '@/hooks/useQueueState';
import { isAnalysisPending } from '@/lib/api/analyses';
import type { AnalysisSummary } from '@/lib/api/types';
import { getUneditedClip } from '@/lib/clips/trimRange';
import { isItemPending } from '@/lib/uploadQueue/selectors';
import { formatDayAndTime } from '@/utils/dates';

import { ClipCard } from './ClipCard';

const MAX_IN_PROGRESS_ROW_COUNT = 3;

/** Clips that are not submitted yet, throws in progress, and the last finished throw. */
export function RecentThrows({ analyses }: { analyses: AnalysisSummary[] }) {
  const navigation = useNavigation();
  const openAnalysis = useOpenAnalysis();
  const { drafts, items } = useQueueState();

  const renderAnalysis = (analysis: AnalysisSummary) => (
    <AnalysisRow
      key={analysis.id}
      analysis={analysis}
      hasDay
      onPress={() => openAnalysis(analysis)}
    />
  );
  const inProgressRows = [
    ...analyses.filter(isAnalysisPending).map(renderAnalysis),
    ...items
      .filter((item) => isItemPending(item) || item.state.status === 'failed')
      .filter((item) => !analyses.some(({ id }) => id === item.id))
      .map((item) => <QueueItemRow key={item.id} item={item} hasDay />),
  ];
  const hiddenRowCount = inProgressRows.length - MAX_IN_PROGRESS_ROW_COUNT;
  const replacedIds = items.map(({ replacedAnalysisId }) => replacedAnalysisId);
  const lastAnalysis = analyses.find(
    (analysis) => !isAnalysisPending(analysis) && !replacedIds.includes(analysis.id),
  );

  return (
    <>
      {drafts.length > 0 && (
        <Section label="Not submitted yet">
          {drafts.map((clip) => (
            <ClipCard
              key={clip.fileName}
              editedClip={getUneditedClip(clip)}
              detail={formatDayAndTime(clip.createdAt)}
              actionLabel="Finish"
              onPress={() => navigation.navigate('Trim', { clip })}
            />
          ))}
        </Section>
      )}
      {inProgressRows.length > 0 && (
        <Section label="In progress">
          {inProgressRows.slice(0, MAX_IN_PROGRESS_ROW_COUNT)}
          {hiddenRowCount > 0 && (
            <Button
              label={`${hiddenRowCount} more in History`}
              variant="ghost"
              size="compact"
              onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
            />
          )}
        </Section>
      )}
      {lastAnalysis && <Section label="Last throw">{renderAnalysis(lastAnalysis)}</Section>}
    </>
  );
}
