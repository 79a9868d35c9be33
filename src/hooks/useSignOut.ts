import { useSession } from '@/contexts/AuthContext';
import { revokeToken } from '@/lib/api/auth';

/** Returns a function that signs out at once. Without signal the token is only deleted locally. */
export function useSignOut(): () => void {
  const { token, endSession } = useSession();
  return () => void Promise.allSettled([revokeToken(token), endSession('signed_out')]);
}
