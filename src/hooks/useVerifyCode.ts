import { useMutation } from '@tanstack/react-query';

import { useAuth } from '@/contexts/AuthContext';
import { verifyCode } from '@/lib/api/auth';
import type { CodeVerification } from '@/lib/api/types';

/** Exchanges a mailed code for a session, and signs in with it. */
export function useVerifyCode() {
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async (verification: CodeVerification) => signIn(await verifyCode(verification)),
  });
}
