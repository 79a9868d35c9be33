import { useNavigation } from '@react-navigation/native';

import { usePermissionGate, type PermissionGate } from './usePermissionGate';

export function useOpenCamera(): { cameraGate: PermissionGate; openCamera: () => Promise<void> } {
  const navigation = useNavigation();
  const cameraGate = usePermissionGate('camera');

  async function openCamera(): Promise<void> {
    if (await cameraGate.requestAccess()) navigation.navigate('Camera');
  }

  return { cameraGate, openCamera };
}
