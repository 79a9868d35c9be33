import { useState } from 'react';

import { ActionSheet, IconButton, StackHeader } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useResultNavigation } from '@/hooks/useResultNavigation';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';
import { formatResultTitle } from '@/lib/result/resultWording';

import { DeleteAnalysisDialog } from './DeleteAnalysisDialog';
import { ShareButton } from './ShareButton';

export function ResultHeader({ analysis }: { analysis: CompletedAnalysis }) {
  const { units } = useProfile();
  const { openEdit, openComparePicker, openReanalysis } = useResultNavigation(analysis);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  return (
    <StackHeader
      title={formatResultTitle(analysis, units)}
      titleAction={analysis.distance === null ? { label: 'Add distance', onPress: openEdit } : null}
    >
      <ShareButton analysis={analysis} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="This throw"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            label: 'Edit details',
            detail: 'Distance, title, athlete, date and note',
            icon: 'create',
            onPress: openEdit,
          },
          {
            label: 'Compare',
            detail: 'With another throw, synced at release',
            icon: 'git-compare',
            onPress: openComparePicker,
          },
          {
            label: 'Re-analyse',
            detail: 'The same clip with another focus',
            icon: 'refresh',
            onPress: openReanalysis,
          },
          {
            label: 'Delete analysis',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setIsDeleteVisible(true),
          },
        ]}
      />
      <DeleteAnalysisDialog
        analysisId={analysis.id}
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
      />
    </StackHeader>
  );
}
