import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, this one calls onDismiss on iOS, as the native modal does. */
export default function Modal({ visible, onDismiss, ...viewProps }: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [onDismiss, visible]);

  return visible === false ? null : <View {...viewProps} />;
}
