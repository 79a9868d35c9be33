import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/AuthContext';
import { deleteAccount } from '@/lib/api/profile';

export function useDeleteAccount() {
  const { endSession } = useSession();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession('account_deleted') });
}
