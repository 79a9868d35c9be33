import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUploadQueue } from '@/contexts/UploadQueueContext';
import type { VideoFile } from '@/services/types';

import { usePermissionGate, type PermissionGate } from './usePermissionGate';

interface GalleryImport {
  galleryGate: PermissionGate;
  chooseVideo: () => Promise<void>;
  isImporting: boolean;
  hasFailed: boolean;
}

/** Takes a video from the gallery to the Trim screen. */
export function useGalleryImport(): GalleryImport {
  const navigation = useNavigation();
  const { gallery } = useServices();
  const queue = useUploadQueue();
  const galleryGate = usePermissionGate('gallery');

  // The picker resolves only after it has copied the file, so it is part of the import.
  const { mutate, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn: async (pendingVideo: VideoFile | null) => {
      const video = pendingVideo ?? (await gallery.pickVideo());
      return video && queue.importVideo(video, 'gallery');
    },
    onSuccess: (inspection) => {
      // If the user has moved on during a slow import, the clip waits on Analyse as a draft.
      if (inspection && navigation.isFocused()) navigation.navigate('Trim', inspection);
    },
  });

  useEffect(() => {
    void gallery.getPendingVideo().then((video) => video && mutate(video));
  }, [gallery, mutate]);

  async function chooseVideo(): Promise<void> {
    if (await galleryGate.requestAccess()) mutate(null);
  }

  return { galleryGate, chooseVideo, isImporting: isPending, hasFailed: isError };
}
