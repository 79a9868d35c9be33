import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  AppText,
  Banner,
  Card,
  IconBadge,
  IconButton,
  ProgressBar,
  SectionLabel,
  type SheetAction,
} from '@/components/ui';
import { useUpdateFixTracking } from '@/hooks/useUpdateFixTracking';
import type { ThrowEvent, TrackedFix } from '@/lib/api/types';
import {
  describeMetricTrend,
  describeReopenReason,
  describeResolution,
  getAbsenceProgress,
  getPhaseScoreProgress,
  type RuleProgress,
} from '@/lib/progress/trackerWording';
import { formatShortDate } from '@/utils/dates';
import { spacing } from '@/utils/theme';

interface TrackedFixCardProps {
  fix: TrackedFix;
  event: ThrowEvent;
  athleteLabel: string | null;
}

export function TrackedFixCard({ fix, event, athleteLabel }: TrackedFixCardProps) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { mutate: saveStatus, isPending } = useUpdateFixTracking({
    event,
    athleteLabel,
    fixKey: fix.fixKey,
  });
  const isActive = fix.status === 'active';
  const summary = [
    fix.hasReturned && fix.resolvedAt && `Resolved ${formatShortDate(fix.resolvedAt)}.`,
    !isActive && describeResolution(fix),
    fix.metric && describeMetricTrend(fix.metric),
  ]
    .filter(Boolean)
    .join(' ');
  const reopenReason = describeReopenReason(fix);
  const action: SheetAction = isActive
    ? {
        label: 'Mark as resolved',
        detail: 'You can reopen it at any time',
        icon: 'checkmark-circle',
        onPress: () => saveStatus('resolved'),
      }
    : {
        label: 'Reopen',
        detail: 'Tracking starts again from your next throw',
        icon: 'flag',
        onPress: () => saveStatus('active'),
      };

  return (
    <Card testID="tracked-fix" style={styles.card}>
      <View style={styles.header}>
        <StatusBadge fix={fix} />
        <View accessible style={styles.title}>
          <AppText variant="bodyStrong">{fix.title}</AppText>
          <StatusText fix={fix} />
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${fix.title}`}
          disabled={isPending}
          onPress={() => setIsMenuVisible(true)}
          style={styles.menuButton}
        />
      </View>
      {!!summary && (
        <AppText variant="detail" color="onSurfaceVariant">
          {summary}
        </AppText>
      )}
      {isActive && (
        <View style={styles.rules}>
          <SectionLabel>To resolve it</SectionLabel>
          <RuleBar {...getAbsenceProgress(fix)} />
          <RuleBar {...getPhaseScoreProgress(fix)} />
        </View>
      )}
      {!!reopenReason && (
        <Banner
          tone="warning"
          icon="warning"
          message={reopenReason}
          actionLabel={action.label}
          onAction={action.onPress}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={fix.title}
        actions={[action]}
        onClose={() => setIsMenuVisible(false)}
      />
    </Card>
  );
}

function StatusBadge({ fix }: { fix: TrackedFix }) {
  if (fix.status === 'active') return <IconBadge icon="flag" />;
  if (fix.hasReturned) return <IconBadge icon="arrow-undo" tone="warning" />;
  return <IconBadge icon="checkmark" tone="success" />;
}

function StatusText({ fix }: { fix: TrackedFix }) {
  if (fix.hasReturned) {
    return (
      <AppText variant="detailStrong" color="statusWarning">
        Returned
      </AppText>
    );
  }
  if (fix.resolvedAt) {
    return (
      <AppText variant="detailStrong" color="statusSuccess">
        Resolved {formatShortDate(fix.resolvedAt)}
      </AppText>
    );
  }
  return (
    <AppText variant="detail" color="onSurfaceVariant">
      Working on since {formatShortDate(fix.startedAt)}
    </AppText>
  );
}

function RuleBar({ label, valueText, fraction }: RuleProgress) {
  return (
    <View style={styles.rule}>
      <View accessible style={styles.ruleText}>
        <AppText variant="detail" color="onSurfaceVariant" style={styles.title}>
          {label}
        </AppText>
        <AppText variant="detailStrong">{valueText}</AppText>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  menuButton: { marginVertical: -spacing.xs, marginHorizontal: -spacing.sm },
  rules: { gap: spacing.md },
  rule: { gap: 6 },
  ruleText: { flexDirection: 'row', gap: spacing.sm },
});
