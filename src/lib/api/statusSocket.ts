import { io } from 'socket.io-client';

import type { AnalysisStatusEvent } from './types';

/** Connects to the account's status pushes, and returns a function that disconnects. */
export function subscribeToAnalysisStatus(
  apiUrl: string,
  token: string,
  onStatus: (event: AnalysisStatusEvent) => void,
): () => void {
  // Socket.IO reads the path of its URL as a namespace, so a path prefix goes in the path option.
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('analysis_status', onStatus);
  return () => {
    socket.disconnect();
  };
}
