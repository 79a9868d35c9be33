import { CaptureHero } from '@/components/capture/CaptureHero';
import { FilmingGuideCard } from '@/components/capture/FilmingGuideCard';
import { PracticeEntryCard } from '@/components/capture/PracticeEntryCard';
import { QuotaBanner } from '@/components/capture/QuotaBanner';
import { RecentThrows } from '@/components/capture/RecentThrows';
import { ThrowRowSkeletons } from '@/components/history/ThrowRow';
import { Banner, OfflineBanner, Pill, Screen, TabHeader } from '@/components/ui';
import { useAnalysisList } from '@/hooks/useAnalysisList';
import { useQueueState } from '@/hooks/useQueueState';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';

export function AnalyseScreen() {
  const remainingCount = useRemainingAnalysisCount();
  const { items } = useQueueState();
  const { data: analyses, isLoading, isLoadingError, refetch } = useAnalysisList();

  return (
    <Screen
      isTab
      header={
        <TabHeader title="Analyse">
          <Pill
            size="large"
            icon="flash"
            iconColor={remainingCount > 0 ? 'actionText' : 'onSurfaceVariant'}
            label={`${remainingCount} left today`}
          />
        </TabHeader>
      }
    >
      <CaptureHero isFirstUse={analyses?.length === 0 && items.length === 0} />
      <OfflineBanner message="You're offline. Keep filming: your throws will send when you have signal." />
      <QuotaBanner advice="You can still film, and new throws will be sent then." />
      <PracticeEntryCard />
      <RecentThrows analyses={analyses ?? []} />
      {isLoading && <ThrowRowSkeletons rowCount={1} />}
      {isLoadingError && (
        <Banner
          tone="error"
          message="We couldn't load your last throw."
          actionLabel="Retry"
          onAction={refetch}
        />
      )}
      <FilmingGuideCard />
    </Screen>
  );
}
