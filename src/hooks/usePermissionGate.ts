import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export interface PermissionGate {
  serviceName: 'camera' | 'gallery';
  /** Resolves to whether access is granted, and sets isDenied if it is not. */
  requestAccess: () => Promise<boolean>;
  isDenied: boolean;
  dismissDenial: () => void;
}

/** Pair with PermissionDialog. */
export function usePermissionGate(serviceName: PermissionGate['serviceName']): PermissionGate {
  const service = useServices()[serviceName];
  const [isDenied, setIsDenied] = useState(false);

  async function requestAccess(): Promise<boolean> {
    const isGranted = await service.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { serviceName, requestAccess, isDenied, dismissDenial: () => setIsDenied(false) };
}
