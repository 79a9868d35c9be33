import type { Uploader, UploadRequest } from '@/services/types';
import { createUploader } from '@/services/uploader';

import { fetchBlob } from './blobs';
import { readSwitch } from './controls';

const STALLED_FRACTION = 0.68;

const blobUploader = createUploader((file) => fetchBlob(file.uri));

function stallUpload({ signal, onProgress }: UploadRequest): Promise<void> {
  onProgress(STALLED_FRACTION);
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

export const uploader: Uploader = {
  uploadFile: (request) =>
    readSwitch('upload') === 'stalled' ? stallUpload(request) : blobUploader.uploadFile(request),
};
