import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches stale queries when a tab, which stays mounted, is shown. `queryKey` must be constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, stale: true, type: 'active' },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
