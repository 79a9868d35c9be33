import type { Uploader, UploadRequest } from '@/services/types';

export const STALL_TIMEOUT_MS = 60_000;

/**
 * Aborts the upload after STALL_TIMEOUT_MS without progress. A total timeout would also abort a
 * large file on a slow connection that works, and Android has no timeout of its own.
 */
export async function uploadWithStallTimeout(
  uploader: Uploader,
  request: UploadRequest,
): Promise<void> {
  if (request.signal.aborted) {
    throw new Error('request.signal was aborted before the upload started');
  }
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  request.signal.addEventListener('abort', abortUpload);

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const onProgress = (fraction: number): void => {
    // axios throttles progress events, so the last one can follow the response.
    if (!isSettled) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortUpload, STALL_TIMEOUT_MS);
      request.onProgress(fraction);
    }
  };

  onProgress(0);
  try {
    await uploader.uploadFile({ ...request, signal: controller.signal, onProgress });
  } finally {
    isSettled = true;
    clearTimeout(timeoutId);
  }
}
