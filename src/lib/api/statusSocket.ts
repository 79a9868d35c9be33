import { io } from 'socket.io-client';

import type { AnalysisStatusEvent } from './types';

/** Connects to the account's status pushes, and returns a function that disconnects. */
export function subscribeToAnalysisStatus(
  apiUrl: string,
  token: string,
  onStatus: (event: AnalysisStatusEvent) => void,
): () => void {
  const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on('analysis_status', onStatus);
  return () => {
    socket.disconnect();
  };
}
