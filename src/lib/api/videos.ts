import { apiClient } from './client';
import type { VideoCreation, VideoUpload } from './types';

export async function createVideo(
  video: VideoCreation,
  signal?: AbortSignal,
): Promise<VideoUpload> {
  return (await apiClient.post<VideoUpload>('/videos', video, { signal })).data;
}

export async function deleteVideo(videoId: string): Promise<void> {
  await apiClient.delete(`/videos/${videoId}`);
}
