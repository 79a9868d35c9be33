import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorWording } from '@/lib/api/errorWording';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      {...getErrorWording(error)}
      icon="alert-circle"
      tone="error"
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

interface OfflineStateProps {
  message?: string;
}

/** Has no Retry, because a paused query resumes by itself when the signal returns. */
export function OfflineState({
  message = "This isn't saved on your phone yet. It will load as soon as you have signal.",
}: OfflineStateProps) {
  return (
    <EmptyState title="You're offline" message={message} icon="cloud-offline" tone="neutral" />
  );
}

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
