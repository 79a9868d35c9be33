import { Dialog } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { PermissionGate } from '@/hooks/usePermissionGate';

const WORDING = {
  camera: {
    title: 'Camera access is off',
    message:
      'Sectorline needs the camera to film your throw. It records no sound. Turn on camera access in Settings, or choose a clip from your gallery.',
  },
  gallery: {
    title: 'Gallery access is off',
    message:
      'Sectorline needs your gallery to open a throw you have already filmed. It reads only the clip you choose. Turn on photo access in Settings, or record a new throw.',
  },
} as const;

export function PermissionDialog({ gate }: { gate: PermissionGate }) {
  const { systemSettings } = useServices();
  return (
    <Dialog
      {...WORDING[gate.serviceName]}
      isVisible={gate.isDenied}
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={() => {
        gate.dismissDenial();
        void systemSettings.openSettings();
      }}
      onClose={gate.dismissDenial}
    />
  );
}
