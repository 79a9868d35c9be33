import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorWording } from '@/lib/api/errorWording';

import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
}

/** The offline, error or loading state of a screen whose query has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  // There is no Retry offline, because a paused query resumes when the connection returns.
  if (!isOnline) {
    return (
      <EmptyState
        title="You're offline"
        message="This isn't saved on your phone yet. It will load as soon as you have signal."
        icon="cloud-offline"
        tone="neutral"
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        {...getErrorWording(query.error)}
        icon="alert-circle"
        tone="error"
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  return skeleton;
}
