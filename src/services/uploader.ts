import axios from 'axios';

import type { Uploader, VideoFile } from './types';

export function createUploader(createFilePart: (file: VideoFile) => Promise<Blob>): Uploader {
  return {
    async uploadFile({ file, target, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(target.fields)) {
        form.append(name, value);
      }
      // Amazon S3 ignores every field after "file".
      form.append('file', await createFilePart(file));
      // The API client is not used, because the object store refuses its Authorization header.
      await axios.postForm(target.url, form, {
        signal,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      });
    },
  };
}

/** React Native's FormData takes a file descriptor in place of a Blob, and reads it natively. */
export const uploader = createUploader(
  async ({ uri, contentType }) => ({ uri, name: 'clip', type: contentType }) as unknown as Blob,
);
