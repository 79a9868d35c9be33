import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { setApiCredentials, setApiUrl, type TokenRejection } from '@/lib/api/client';
import type { Profile, Session } from '@/lib/api/types';
import { createAccountCache, type AccountCache } from '@/lib/query/accountCache';
import { subscribeToRetryEvents } from '@/lib/query/deviceListeners';
import {
  deleteSessionProfile,
  loadSession,
  revokeOrphanedToken,
  saveSession,
} from '@/lib/storedSession';
import { clearUploadQueue } from '@/lib/uploadQueue/UploadQueue';

import { useServices } from './ServicesContext';

type SessionEndReason = TokenRejection | 'signed_out';

interface ActiveSession {
  token: string;
  userId: string;
  /** The profile at sign-in or launch. useProfile has the current one. */
  initialProfile: Profile;
  cache: AccountCache;
  /** Returns to Sign in, and removes the session and the account's cache from the phone. */
  endSession: (reason: SessionEndReason) => Promise<void>;
}

interface EndedSession {
  reason: SessionEndReason;
  userId: string;
  email: string;
}

type AuthState =
  | { status: 'loading' }
  | { status: 'signedOut'; endedSession?: EndedSession }
  | { status: 'signedIn'; session: ActiveSession };

interface Auth {
  state: AuthState;
  signIn: (session: Session) => Promise<void>;
}

export const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStorage, clipFiles } = useServices();
  const [state, setState] = useState<AuthState>({ status: 'loading' });

  const startSession = useCallback(
    ({ token, profile }: Session) => {
      const cache = createAccountCache(profile.id);

      async function endSession(reason: SessionEndReason) {
        setApiCredentials(null);
        setState({
          status: 'signedOut',
          endedSession: { reason, userId: profile.id, email: profile.email },
        });
        await Promise.all([
          deleteSessionProfile(),
          // After a sign-out the token is still valid, so it is kept until it has been revoked.
          reason !== 'signed_out' && tokenStorage.deleteToken(),
          cache.clearCache(),
        ]);
      }

      setApiCredentials({ token, onRejected: endSession });
      setState({
        status: 'signedIn',
        session: { token, userId: profile.id, initialProfile: profile, cache, endSession },
      });
    },
    [tokenStorage],
  );

  useEffect(() => {
    setApiUrl(apiUrl);
    loadSession(tokenStorage).then(
      (session) => (session ? startSession(session) : setState({ status: 'signedOut' })),
      () => setState({ status: 'signedOut' }),
    );
  }, [apiUrl, startSession, tokenStorage]);

  useEffect(() => {
    if (state.status !== 'signedOut') return;
    const revokeToken = () => void revokeOrphanedToken(tokenStorage);
    revokeToken();
    return subscribeToRetryEvents(revokeToken);
  }, [state.status, tokenStorage]);

  // As an effect, this runs after the signed-in tree has unmounted and stopped the queue.
  useEffect(() => {
    if (state.status === 'signedOut' && state.endedSession?.reason === 'account_deleted') {
      void clearUploadQueue(state.endedSession.userId, clipFiles);
    }
  }, [clipFiles, state]);

  const auth = useMemo<Auth>(
    () => ({
      state,
      signIn: async (session) => {
        await revokeOrphanedToken(tokenStorage);
        await saveSession(tokenStorage, session);
        startSession(session);
      },
    }),
    [startSession, state, tokenStorage],
  );

  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

/** Returns the session. Only for components inside the signed-in tree. */
export function useSession(): ActiveSession {
  const { state } = useAuth();
  if (state.status !== 'signedIn') throw new Error(`useSession called with status=${state.status}`);
  return state.session;
}
