import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { connectUploadQueue, createUploadQueue } from '@/lib/uploadQueue/queryIntegration';
import type { UploadQueue } from '@/lib/uploadQueue/UploadQueue';

import { useSession } from './AuthContext';
import { useServices } from './ServicesContext';

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Runs the signed-in account's queue for as long as it is mounted. */
export function UploadQueueProvider({ children }: PropsWithChildren) {
  const { userId } = useSession();
  const services = useServices();
  const queryClient = useQueryClient();
  const queue = useMemo(
    () => createUploadQueue(userId, services, queryClient),
    [userId, services, queryClient],
  );

  useEffect(() => connectUploadQueue(queue, queryClient), [queue, queryClient]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueProvider');
}
