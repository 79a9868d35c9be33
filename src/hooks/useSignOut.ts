import { useSession } from '@/contexts/AuthContext';

export function useSignOut(): () => void {
  const { endSession } = useSession();
  return () => void endSession('signed_out');
}
