import type { Sharing } from '@/services/types';

import { fetchBlob } from './blobs';
import { appendToLog } from './controls';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would pass to its share sheet. */
export const sharing: Sharing = {
  async shareText(text) {
    appendToLog('shares', { text });
    downloadBlob(new Blob([text], { type: 'text/plain' }), 'message.txt');
  },

  async shareTextFile(file) {
    appendToLog('shares', file);
    downloadBlob(new Blob([file.content], { type: file.mimeType }), file.fileName);
  },

  async shareRemoteClip({ url, fileName }) {
    const blob = await fetchBlob(url);
    appendToLog('shares', { fileName, sizeBytes: blob.size });
    downloadBlob(blob, fileName);
  },
};
